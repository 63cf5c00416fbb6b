import activity from "./activity.json";
import cardImport from "./cardImport.json";
import cards from "./cards.json";
import cash from "./cash.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import days from "./days.json";
import entrance from "./entrance.json";
import errors from "./errors.json";
import movements from "./movements.json";
import reader from "./reader.json";
import reports from "./reports.json";
import result from "./result.json";
import review from "./review.json";
import sale from "./sale.json";
import settings from "./settings.json";
import settlement from "./settlement.json";
import setup from "./setup.json";
import standDay from "./standDay.json";
import team from "./team.json";

export default {
  ...activity,
  ...cardImport,
  ...cards,
  ...cash,
  ...common,
  ...dashboard,
  ...days,
  ...entrance,
  ...errors,
  ...movements,
  ...reader,
  ...reports,
  ...result,
  ...review,
  ...sale,
  ...settings,
  ...settlement,
  ...setup,
  ...standDay,
  ...team,
};
