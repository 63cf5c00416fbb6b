import { readFileSync } from "node:fs";
import { formatAmount } from "@naqra/domain/amount";
import { isCardExpired } from "@naqra/domain/cardChecks";
import { getRefundableBalanceMinor } from "@naqra/domain/cardFunds";
import { findUidMatches } from "@naqra/domain/cardList/encodings";
import { formatDayAndMonth, formatFullDate, getCurrencySymbol } from "@naqra/domain/localeFormat";
import { formatMovementAmount, getBalanceChangeMinor } from "@naqra/domain/movementTypes";
import { translateStandName } from "@naqra/domain/standNames";
import escapeHtml from "escape-html";
import { formatVenueTime } from "../../lib/venueTime.js";
import { PAGE_TEXT } from "./pageText.js";

const STYLE_SHEET = readFileSync(new URL("page.css", import.meta.url), "utf8");

/** The `helmet` route option of a page, which loads nothing and runs no script. */
export const PAGE_HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
  },
};

export function renderDocument({ language, title = PAGE_TEXT[language].title, heading, bodyHtml }) {
  const { otherLanguage } = PAGE_TEXT[language];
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

function renderAmountLine(label, amountMinor, { currency }, language) {
  const amountHtml = `<bdi dir="ltr">${formatAmount(amountMinor, currency)}</bdi>`;
  return `<p>${label}: <b class="amount">${amountHtml} ${getCurrencySymbol(currency, language)}</b></p>`;
}

function listCardDetails(content, language) {
  const { venue, card, businessDate } = content;
  const text = PAGE_TEXT[language];
  // The label of a returned card identifies the next guest's card.
  if (card.returnedAt) {
    return [
      `<p class="warning">${text.returned}</p>`,
      card.balanceMinor > 0 && `<p>${text.returnedBalance}</p>`,
    ];
  }
  const renderLine = (label, amountMinor) => renderAmountLine(label, amountMinor, venue, language);
  return [
    card.promoMinor > 0 && renderLine(text.refundablePart, getRefundableBalanceMinor(content)),
    card.promoMinor > 0 && renderLine(text.freePart, card.promoMinor),
    card.depositMinor > 0 && renderLine(text.depositHeld, card.depositMinor),
    card.validUntil && `<p>${text.validUntil} ${formatFullDate(card.validUntil, language)}</p>`,
    card.label &&
      !isUidInLabel(card) &&
      `<small>${text.card} <bdi>${escapeHtml(card.label)}</bdi></small>`,
    card.status === "hold" && `<p class="warning">${text.onHold}</p>`,
    isCardExpired(card, businessDate) && `<p class="warning">${text.expired}</p>`,
  ];
}

function renderBalance(content, language) {
  const { venue, card } = content;
  return `<section>
    <h2>${PAGE_TEXT[language].title}</h2>
    <p class="balance">
      <bdi dir="ltr">${formatAmount(card.balanceMinor, venue.currency)}</bdi>
      ${getCurrencySymbol(venue.currency, language)}
    </p>
    ${listCardDetails(content, language).filter(Boolean).join("")}
  </section>`;
}

function renderMovement(movement, venue, language) {
  const [date, time] = formatVenueTime(venue, movement.occurredAt).split(" ");
  const className = getBalanceChangeMinor(movement) > 0 ? "credit" : "debit";
  const standName = translateStandName(movement.standName, language);
  const standHtml = standName ? ` · <bdi>${escapeHtml(standName)}</bdi>` : "";
  return `<li>
    <p>
      ${PAGE_TEXT[language].movementTypes[movement.type]}${standHtml}<br>
      <small>${formatDayAndMonth(date, language)} · ${time.slice(0, 5)}</small>
    </p>
    <b class="${className}" dir="ltr">${formatMovementAmount(movement, venue.currency)}</b>
  </li>`;
}

function renderMovements({ venue, movements, hasOmittedMovements }, language) {
  const text = PAGE_TEXT[language];
  const rowsHtml = movements.map((movement) => renderMovement(movement, venue, language)).join("");
  const emptyNotice = movements.length === 0 && text.noMovements;
  const notice = hasOmittedMovements ? text.omittedMovements : emptyNotice;
  return `<section>
    <h2>${text.movements}</h2>
    ${movements.length > 0 ? `<ul>${rowsHtml}</ul>` : ""}
    ${notice ? `<p>${notice}</p>` : ""}
    <small>${text.delayNotice}</small>
  </section>`;
}

function renderContact({ contactPhone }, language) {
  const phoneUrl = `tel:${contactPhone.replace(/[^+\d]/g, "")}`;
  return `<p class="contact">
    ${PAGE_TEXT[language].contact} <a href="${phoneUrl}" dir="ltr">${escapeHtml(contactPhone)}</a>
  </p>`;
}

function renderTerms({ venue }, language) {
  const text = PAGE_TEXT[language];
  const { cardDepositMinor } = venue;
  return `<section>
    <h2>${text.terms}</h2>
    <p>${text.moneyHolder}: <b><bdi>${escapeHtml(venue.name)}</bdi></b></p>
    <p>${text.validityDays}: <b>${venue.validityDays}</b></p>
    <p>${venue.refundsAllowed ? text.refundsOffered : text.refundsNotOffered}</p>
    ${cardDepositMinor > 0 ? renderAmountLine(text.deposit, cardDepositMinor, venue, language) : ""}
    <p class="terms">${escapeHtml(language === "ar" ? venue.termsAr : venue.termsEn)}</p>
    ${venue.contactPhone ? renderContact(venue, language) : ""}
  </section>`;
}

export function renderBalancePage(content, language) {
  const bodyHtml =
    renderBalance(content, language) +
    renderMovements(content, language) +
    renderTerms(content, language);
  return renderDocument({ language, heading: content.venue.name, bodyHtml });
}

export function renderFailurePage({ isTemporary }, language) {
  const { title, notFound, unavailable, retry } = PAGE_TEXT[language];
  const contentHtml = isTemporary ? `<p>${unavailable}</p><a href="">${retry}</a>` : notFound;
  return renderDocument({
    language,
    heading: title,
    bodyHtml: `<section>${contentHtml}</section>`,
  });
}
