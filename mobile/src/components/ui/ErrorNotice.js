import { useFormatters } from "../../hooks/useFormatters.js";
import { getErrorCode } from "../../lib/errors.js";
import Notice from "./Notice.js";

/** Describes `error` in the user's language. Renders nothing without an error. */
export default function ErrorNotice({ error }) {
  const { describeError } = useFormatters();
  if (!error) return null;
  const tone = error.isResultUnknown ? "warning" : "danger";
  return <Notice tone={tone} message={describeError(getErrorCode(error))} />;
}
