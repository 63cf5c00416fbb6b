import activity from "./activity.json";
import alerts from "./alerts.json";
import cardImport from "./cardImport.json";
import cards from "./cards.json";
import cash from "./cash.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import days from "./days.json";
import entrance from "./entrance.json";
import errors from "./errors.json";
import filters from "./filters.json";
import movements from "./movements.json";
import provider from "./provider.json";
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
import topups from "./topups.json";

export default {
  ...activity,
  ...alerts,
  ...cardImport,
  ...cards,
  ...cash,
  ...common,
  ...dashboard,
  ...days,
  ...entrance,
  ...errors,
  ...filters,
  ...movements,
  ...provider,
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
  ...topups,
};
