import { MARKET_PROFILE } from "../../../dev/seed/marketProfile.js";
import { NIGHT_PROFILE } from "../../../dev/seed/nightProfile.js";
import { test } from "../support/fixtures.js";
import { captureScreen } from "./captureScreen.js";
import { ALERT_SCENARIOS } from "./scenarios/alerts.js";
import { CARD_FUNDS_SCENARIO } from "./scenarios/cardFunds.js";
import { CARD_IMPORT_SCENARIO } from "./scenarios/cardImport.js";
import { CARD_SCENARIO } from "./scenarios/cards.js";
import { UNCLOSED_VENUE_SCENARIO } from "./scenarios/closing.js";
import { ALLOWANCE_SCENARIO, CARD_REUSE_SCENARIO } from "./scenarios/cardReuse.js";
import { ENTRANCE_SCENARIO, GUEST_PAGE_SCENARIO } from "./scenarios/entrance.js";
import { DOWNLOAD_SCENARIO } from "./scenarios/downloads.js";
import { DRAWER_SCENARIOS } from "./scenarios/drawers.js";
import { LIMIT_SCENARIOS } from "./scenarios/limits.js";
import {
  ADMINISTRATION_SCENARIO,
  CLOSING_SCENARIO,
  FAILURE_SCENARIO,
} from "./scenarios/manager.js";
import { PROVIDER_SCENARIOS } from "./scenarios/provider.js";
import { MOVEMENT_SEARCH_SCENARIO } from "./scenarios/movementSearch.js";
import { ORDER_SCENARIO } from "./scenarios/order.js";
import { RARE_STATE_SCENARIOS } from "./scenarios/rareStates.js";
import { KEYBOARD_READER_SCENARIO, READER_SCENARIO } from "./scenarios/reader.js";
import { REVIEW_SCENARIO } from "./scenarios/review.js";
import { SELECT_SEARCH_SCENARIO } from "./scenarios/selectSearch.js";
import { SETTLEMENT_SCENARIOS } from "./scenarios/settlement.js";
import { NEW_VENUE_SCENARIO, SETUP_SCENARIO } from "./scenarios/setup.js";
import { SALE_SCENARIO, SPLIT_SCENARIO } from "./scenarios/stand.js";
import { TIP_SCENARIO } from "./scenarios/tips.js";
import { WORDING_SCENARIOS } from "./scenarios/wording.js";

// The market has the Christmas look and JOD. The night venue has the plain look and ILS.
const VARIANTS = {
  "ar-market": { language: "ar", demoProfile: MARKET_PROFILE },
  "en-market": { language: "en", demoProfile: MARKET_PROFILE },
  "ar-night": { language: "ar", demoProfile: NIGHT_PROFILE },
  "en-night": { language: "en", demoProfile: NIGHT_PROFILE },
};
const DEFAULT_VARIANT_NAMES = ["ar-market", "en-night"];

/**
 * A scenario is `{ name, steps }`, with optional `role`, `variantNames`, `allowsEllipsis` (or
 * `ellipsisStepNames`, for some steps only) and `createVenue(server, demoProfile)`. `steps` maps
 * each screenshot's name to the function that reaches it from the previous one.
 */
const SCENARIOS = [
  CLOSING_SCENARIO,
  ADMINISTRATION_SCENARIO,
  ENTRANCE_SCENARIO,
  SALE_SCENARIO,
  SETUP_SCENARIO,
  CARD_SCENARIO,
  CARD_IMPORT_SCENARIO,
  CARD_FUNDS_SCENARIO,
  READER_SCENARIO,
  KEYBOARD_READER_SCENARIO,
  NEW_VENUE_SCENARIO,
  FAILURE_SCENARIO,
  ...RARE_STATE_SCENARIOS,
  ...DRAWER_SCENARIOS,
  ...ALERT_SCENARIOS,
  ...SETTLEMENT_SCENARIOS,
  UNCLOSED_VENUE_SCENARIO,
  ...LIMIT_SCENARIOS,
  ...WORDING_SCENARIOS,
  DOWNLOAD_SCENARIO,
  ORDER_SCENARIO,
  TIP_SCENARIO,
  MOVEMENT_SEARCH_SCENARIO,
  SELECT_SEARCH_SCENARIO,
  REVIEW_SCENARIO,
  SPLIT_SCENARIO,
  CARD_REUSE_SCENARIO,
  ALLOWANCE_SCENARIO,
  GUEST_PAGE_SCENARIO,
  ...PROVIDER_SCENARIOS,
];

// Chromium logs each refused request, and React logs each error that a boundary catches.
test.use({
  expectedErrorPattern:
    /status of (401|404|409|500)|undefined \(reading 'status'\)|Simulated read failure/,
});

for (const scenario of SCENARIOS) {
  const { name, steps, role, createVenue, allowsEllipsis, ellipsisStepNames = [] } = scenario;
  for (const variantName of scenario.variantNames ?? DEFAULT_VARIANT_NAMES) {
    test(`${name} (${variantName})`, async ({ openDevice, server }) => {
      const { language, demoProfile } = VARIANTS[variantName];
      const profile = createVenue ? await createVenue(server, demoProfile) : demoProfile;
      const device = await openDevice({ role, language, profile });

      for (const [stepName, runStep] of Object.entries(steps)) {
        await test.step(stepName, async () => {
          await runStep(device, server);
          await captureScreen(device, `${variantName}/${name}-${stepName}`, {
            allowsEllipsis: allowsEllipsis || ellipsisStepNames.includes(stepName),
          });
        });
      }
    });
  }
}
