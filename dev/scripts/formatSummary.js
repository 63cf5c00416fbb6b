import { DEMO_EMAILS, DEMO_PASSWORD, DEMO_PINS } from "../demoData.js";

function formatRow(label, value) {
  return `  ${label.padEnd(20)}${value}`;
}

export function formatSummary({ serverPort, metroPort, networkHost, seededVenues }) {
  return [
    "",
    formatRow("App", `http://localhost:${metroPort} (each browser tab is a separate device)`),
    formatRow("Development build", `http://${networkHost}:${metroPort}`),
    formatRow("API", `http://localhost:${serverPort}`),
    "",
    formatRow("Market, JOD", DEMO_EMAILS.market),
    formatRow("Night venue, ILS", DEMO_EMAILS.night),
    formatRow("Password", DEMO_PASSWORD),
    formatRow("Staff PINs", `${DEMO_PINS.first} and ${DEMO_PINS.second}`),
    ...seededVenues.map(({ email, pairingCode }) =>
      formatRow("Pairing code", `${pairingCode} (${email}, single use)`),
    ),
    "",
    '  Ctrl-C stops everything. "npm run dev -- --reset" drops the database and seeds it again.',
    "",
  ].join("\n");
}
