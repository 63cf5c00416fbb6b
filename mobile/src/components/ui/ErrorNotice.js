import { useFormatters } from "../../hooks/useFormatters.js";
import { getErrorCode } from "../../lib/errors.js";
import Notice from "./Notice.js";

/** Describes `error` in the user's language. Renders nothing without an error. */
export default function ErrorNotice({ error }) {
  const { describeError } = useFormatters();
  return error ? <Notice tone="danger" message={describeError(getErrorCode(error))} /> : null;
}
