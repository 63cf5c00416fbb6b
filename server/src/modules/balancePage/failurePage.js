import accepts from "accepts";
import { renderFailurePage } from "./page.js";

const LANGUAGES = ["ar", "en"];

export function isBalancePageRequest({ url }) {
  return /^\/balance([/?]|$)/.test(url);
}

/** A failure gives no card, so the browser's language replaces that of the terms answer. */
function selectLanguage(request) {
  // `request.query` is not parsed for a malformed path.
  const language = new URLSearchParams(request.url.split("?")[1]).get("lang");
  if (LANGUAGES.includes(language)) return language;
  return accepts(request.raw).language(LANGUAGES) || "ar";
}

export function sendFailurePage(request, reply, statusCode) {
  const isTemporary = statusCode === 429 || statusCode >= 500;
  return reply
    .code(isTemporary ? statusCode : 404)
    .type("text/html; charset=utf-8")
    .header("Cache-Control", "no-store")
    .send(renderFailurePage({ isTemporary }, selectLanguage(request)));
}
