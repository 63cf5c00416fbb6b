import accepts from "accepts";
import escapeHtml from "escape-html";
import { z } from "zod";
import { createFileResponse } from "../../lib/responses.js";
import { PAGE_HELMET_OPTIONS, renderDocument } from "../balancePage/page.js";
import { POLICY_TEXT } from "./policyText.js";

const LANGUAGES = Object.keys(POLICY_TEXT);

function renderSection({ heading, paragraphs }) {
  const paragraphsHtml = paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join("");
  return `<section><h2>${heading}</h2>${paragraphsHtml}</section>`;
}

function renderPolicy(language, contact) {
  const { title, sections, contactHeading } = POLICY_TEXT[language];
  const contactSections = contact ? [{ heading: contactHeading, paragraphs: [contact] }] : [];
  const bodyHtml = [...sections, ...contactSections].map(renderSection).join("");
  return renderDocument({ language, title, heading: title, bodyHtml });
}

export default async function registerPrivacyRoutes(app, { config }) {
  app.get("/privacy", {
    config: { roles: ["anyone"] },
    schema: {
      querystring: z.object({ lang: z.enum(LANGUAGES).optional().catch(undefined) }),
      response: createFileResponse("text/html"),
    },
    helmet: PAGE_HELMET_OPTIONS,
    async handler({ query, raw }, reply) {
      if (config.privacyPolicyUrl) return reply.redirect(config.privacyPolicyUrl);
      const language = query.lang ?? (accepts(raw).language(LANGUAGES) || "ar");
      reply.type("text/html; charset=utf-8");
      return renderPolicy(language, config.privacyContact);
    },
  });
}
