import { selectPageLanguage } from "../../lib/pageLanguage.js";
import { renderFailurePage } from "./page.js";

export function isBalancePageRequest({ url }) {
  return /^\/balance([/?]|$)/.test(url);
}

/** A failure gives no card, so the browser's language replaces that of the terms answer. */
export function sendFailurePage(request, reply, statusCode) {
  const isTemporary = statusCode === 429 || statusCode >= 500;
  return reply
    .code(isTemporary ? statusCode : 404)
    .type("text/html; charset=utf-8")
    .header("Cache-Control", "no-store")
    .send(renderFailurePage({ isTemporary }, selectPageLanguage(request)));
}
