import { readFileSync } from "node:fs";
import { parseCardList } from "@naqra/domain/cardList";
import { pick } from "es-toolkit";

/** The cards of every fixture file. */
export const CARDS = [
  { uid: "04C7D91A5B6E81", label: "0101" },
  { uid: "04003F20001580", label: "0102" },
  { uid: "0487654321E290", label: "0103" },
  { uid: "04EE10AB00CD81", label: "ضيف الشرف 2" },
];

export function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url), "utf8");
}

export function parseText(text, options) {
  return parseCardList({ text, sampleUid: CARDS[1].uid, ...options });
}

export async function parseCardsAndErrors(text, options) {
  return pick(await parseText(text, options), ["cards", "errors"]);
}

export const HEX_LIST = readFixture("plain.csv");
export const DECIMAL_LIST = readFixture("reversed-decimal.csv");
export const TAB_LIST = readFixture("reversed-tab.txt");
