import { LANGUAGES, languageSchema } from "@naqra/domain/schemas/fields";
import accepts from "accepts";
import { z } from "zod";

/** The query of an HTML page, which ignores an unknown `lang`. */
export const languageQuerySchema = z.object({ lang: languageSchema.optional().catch(undefined) });

/** Returns the language of the request's `lang` parameter, or else of its Accept-Language header. */
export function selectPageLanguage(request) {
  // `request.query` is not parsed for a malformed path.
  const language = new URLSearchParams(request.url.split("?")[1]).get("lang");
  if (LANGUAGES.includes(language)) return language;
  return accepts(request.raw).language(LANGUAGES) || "ar";
}
