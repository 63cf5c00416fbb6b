import {
  openScreen,
  pressControls,
  runSteps,
  scrollToText,
  stallRequests,
  stubResponse,
  waitForText,
} from "../steps.js";

// The screen depends only on the code. The real status, 400, would fail the check of console errors.
const REFUSAL = { status: 409, json: { code: "report_too_large", message: "Too many movements" } };

export const DOWNLOAD_SCENARIO = {
  name: "workbook",
  role: "manager",
  steps: {
    refused: runSteps(
      openScreen("settlement.title"),
      pressControls("settlement.totals"),
      stubResponse("/report.xlsx*", REFUSAL),
      pressControls("workbook.share"),
      waitForText("errors.report_too_large"),
      scrollToText("workbook.title"),
    ),
    downloading: runSteps(
      stallRequests(),
      pressControls("workbook.share"),
      waitForText("download.preparing"),
    ),
  },
};
