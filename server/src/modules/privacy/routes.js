import escapeHtml from "escape-html";
import { languageQuerySchema, selectPageLanguage } from "../../lib/pageLanguage.js";
import { createFileResponse } from "../../lib/responses.js";
import { PAGE_HELMET_OPTIONS, renderDocument } from "../balancePage/page.js";
import { POLICY_TEXT } from "./policyText.js";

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
      querystring: languageQuerySchema,
      response: createFileResponse("text/html"),
    },
    helmet: PAGE_HELMET_OPTIONS,
    async handler(request, reply) {
      if (config.privacyPolicyUrl) return reply.redirect(config.privacyPolicyUrl);
      reply.type("text/html; charset=utf-8");
      return renderPolicy(selectPageLanguage(request), config.privacyContact);
    },
  });
}
