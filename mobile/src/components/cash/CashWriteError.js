import { useLocale } from "../../hooks/useLocale.js";
import { RequestError } from "../../lib/errors.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Notice from "../ui/Notice.js";

export default function CashWriteError({ error }) {
  const { t } = useLocale();
  const isResultUnknown = error instanceof RequestError && !error.isRefusal;
  if (isResultUnknown) return <Notice tone="warning" message={t("drawers.unknownResult")} />;
  return <ErrorNotice error={error} />;
}
