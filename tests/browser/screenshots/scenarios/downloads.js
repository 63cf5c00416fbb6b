import {
  openScreen,
  pressControls,
  runSteps,
  scrollToText,
  stallRequests,
  stubResponse,
  waitForText,
} from "../steps.js";

const REFUSAL = { status: 400, json: { code: "report_too_large", message: "Too many movements" } };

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
