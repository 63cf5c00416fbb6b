import { MARKET_PROFILE } from "../../../dev/seed/marketProfile.js";
import { NIGHT_PROFILE } from "../../../dev/seed/nightProfile.js";
import { test } from "../support/fixtures.js";
import { captureScreen } from "./captureScreen.js";
import { CARD_TOUR } from "./tours/cards.js";
import { ENTRANCE_TOUR, GUEST_PAGE_TOUR } from "./tours/entrance.js";
import { LIMIT_TOURS } from "./tours/limits.js";
import { ADMINISTRATION_TOUR, CLOSING_TOUR, FAILURE_TOUR } from "./tours/manager.js";
import { RARE_STATE_TOURS } from "./tours/rareStates.js";
import { READER_TOUR } from "./tours/reader.js";
import { NEW_VENUE_TOUR, SETUP_TOUR } from "./tours/setup.js";
import { SALE_TOUR, SPLIT_TOUR } from "./tours/stand.js";
import { WORDING_TOURS } from "./tours/wording.js";

// The market has the Christmas look and JOD. The night venue has the plain look and ILS.
const VARIANTS = {
  "ar-market": { language: "ar", demoProfile: MARKET_PROFILE },
  "en-market": { language: "en", demoProfile: MARKET_PROFILE },
  "ar-night": { language: "ar", demoProfile: NIGHT_PROFILE },
  "en-night": { language: "en", demoProfile: NIGHT_PROFILE },
};
const DEFAULT_VARIANT_NAMES = ["ar-market", "en-night"];

/**
 * A tour is `{ name, steps }`, with optional `role`, `variantNames`, `allowsEllipsis` and
 * `createVenue(server, demoProfile)`. `steps` maps each screenshot's name to the function that
 * reaches it from the previous one.
 */
const TOURS = [
  CLOSING_TOUR,
  ADMINISTRATION_TOUR,
  ENTRANCE_TOUR,
  SALE_TOUR,
  SETUP_TOUR,
  CARD_TOUR,
  READER_TOUR,
  NEW_VENUE_TOUR,
  FAILURE_TOUR,
  ...RARE_STATE_TOURS,
  ...LIMIT_TOURS,
  ...WORDING_TOURS,
  SPLIT_TOUR,
  GUEST_PAGE_TOUR,
];

// Chromium logs each refused request, and React logs each error that a boundary catches.
test.use({
  expectedErrorPattern:
    /status of (401|404|409|500)|undefined \(reading 'status'\)|Simulated read failure/,
});

for (const tour of TOURS) {
  const { name, steps, role, createVenue, allowsEllipsis } = tour;
  for (const variantName of tour.variantNames ?? DEFAULT_VARIANT_NAMES) {
    test(`${name} (${variantName})`, async ({ openDevice, server }) => {
      const { language, demoProfile } = VARIANTS[variantName];
      const profile = createVenue ? await createVenue(server, demoProfile) : demoProfile;
      const device = await openDevice({ role, language, profile });

      for (const [stepName, runStep] of Object.entries(steps)) {
        await test.step(stepName, async () => {
          await runStep(device, server);
          await captureScreen(device, `${variantName}/${name}-${stepName}`, { allowsEllipsis });
        });
      }
    });
  }
}
