import { readFileSync } from "node:fs";
import { formatAmount } from "@naqra/domain/amount";
import { isCardExpired } from "@naqra/domain/cardChecks";
import { findUidMatches } from "@naqra/domain/cardList/encodings";
import { formatDayAndMonth, formatFullDate, getCurrencySymbol } from "@naqra/domain/localeFormat";
import { formatMovementAmount, getBalanceChangeMinor } from "@naqra/domain/movementTypes";
import escapeHtml from "escape-html";
import { formatVenueTime } from "../../lib/venueTime.js";
import { PAGE_TEXT } from "./pageText.js";

const STYLE_SHEET = readFileSync(new URL("page.css", import.meta.url), "utf8");

function renderDocument({ language, heading, bodyHtml }) {
  const { title, otherLanguage } = PAGE_TEXT[language];
  return `<!doctype html>
<html lang="${language}" dir="${language === "ar" ? "rtl" : "ltr"}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${STYLE_SHEET}</style>
<main>
  <header>
    <h1><bdi>${escapeHtml(heading)}</bdi></h1>
    <a href="?lang=${otherLanguage.code}" lang="${otherLanguage.code}">${otherLanguage.name}</a>
  </header>
  ${bodyHtml}
</main>
</html>`;
}

/** Some suppliers print the UID in the label, and the page must not reveal a UID. */
function isUidInLabel({ label, uid }) {
  const hexRuns = label.match(/[\da-f]+/gi) ?? [];
  return findUidMatches([label, ...label.split(/\s+/), ...hexRuns], uid).length > 0;
}

function renderBalance({ venue, card, businessDate }, language) {
  const text = PAGE_TEXT[language];
  const detailsHtml = [
    card.validUntil && `<p>${text.validUntil} ${formatFullDate(card.validUntil, language)}</p>`,
    card.label &&
      !isUidInLabel(card) &&
      `<small>${text.card} <bdi>${escapeHtml(card.label)}</bdi></small>`,
    card.status === "hold" && `<p class="warning">${text.onHold}</p>`,
    isCardExpired(card, businessDate) && `<p class="warning">${text.expired}</p>`,
  ];
  return `<section>
    <h2>${text.title}</h2>
    <p class="balance">
      <bdi dir="ltr">${formatAmount(card.balanceMinor, venue.currency)}</bdi>
      ${getCurrencySymbol(venue.currency, language)}
    </p>
    ${detailsHtml.filter(Boolean).join("")}
  </section>`;
}

function renderMovement(movement, venue, language) {
  const [date, time] = formatVenueTime(venue, movement.occurredAt).split(" ");
  const className = getBalanceChangeMinor(movement) > 0 ? "credit" : "debit";
  return `<li>
    <p>
      ${PAGE_TEXT[language].movementTypes[movement.type]}<br>
      <small>${formatDayAndMonth(date, language)} · ${time.slice(0, 5)}</small>
    </p>
    <b class="${className}" dir="ltr">${formatMovementAmount(movement, venue.currency)}</b>
  </li>`;
}

function renderMovements({ venue, movements }, language) {
  const text = PAGE_TEXT[language];
  const rowsHtml = movements.map((movement) => renderMovement(movement, venue, language)).join("");
  return `<section>
    <h2>${text.movements}</h2>
    ${movements.length > 0 ? `<ul>${rowsHtml}</ul>` : `<p>${text.noMovements}</p>`}
    <small>${text.delayNotice}</small>
  </section>`;
}

function renderTerms({ venue }, language) {
  const text = PAGE_TEXT[language];
  return `<section>
    <h2>${text.terms}</h2>
    <p>${text.moneyHolder}: <b><bdi>${escapeHtml(venue.name)}</bdi></b></p>
    <p>${text.validityDays}: <b>${venue.validityDays}</b></p>
    <p class="terms">${escapeHtml(language === "ar" ? venue.termsAr : venue.termsEn)}</p>
  </section>`;
}

export function renderBalancePage(content, language) {
  const bodyHtml =
    renderBalance(content, language) +
    renderMovements(content, language) +
    renderTerms(content, language);
  return renderDocument({ language, heading: content.venue.name, bodyHtml });
}

export function renderNotFoundPage(language) {
  const { title, notFound } = PAGE_TEXT[language];
  return renderDocument({ language, heading: title, bodyHtml: `<section>${notFound}</section>` });
}
