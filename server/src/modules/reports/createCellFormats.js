import { CURRENCIES } from "@naqra/domain/amount";
import { identity, mapValues, omit } from "es-toolkit";

const FONT = { name: "Arial", size: 10 };
const BOLD_FONT = { ...FONT, bold: true };
// XML forbids these, and ExcelJS removes only control characters.
const NONCHARACTERS = /[\uFFFE\uFFFF]/g;

function createFill(argb) {
  return { type: "pattern", pattern: "solid", fgColor: { argb } };
}

/** A cell has no time zone, and ExcelJS writes a Date's UTC fields. */
function toDateValue(localDateTime) {
  return new Date(`${localDateTime.replace(" ", "T")}Z`);
}

function listValueFormats(currency) {
  const { fractionDigits } = CURRENCIES[currency];
  const price = {
    numFmt: `#,##0.${"0".repeat(fractionDigits)}`,
    width: 15,
    toValue: (amountMinor) => amountMinor / 10 ** fractionDigits,
  };
  return {
    price,
    amount: { ...price, isSummed: true },
    count: { numFmt: "#,##0", width: 11, toValue: identity, isSummed: true },
    ordinal: { numFmt: "0", width: 8, toValue: identity, horizontal: "center" },
    date: {
      numFmt: "yyyy-mm-dd",
      width: 15,
      toValue: (date) => toDateValue(`${date} 00:00:00`),
      horizontal: "center",
    },
    time: { numFmt: "yyyy-mm-dd hh:mm:ss", width: 20, toValue: toDateValue, horizontal: "center" },
    text: { numFmt: "@", width: 22, toValue: (text) => text.replace(NONCHARACTERS, "") },
  };
}

/**
 * Returns the `formats` that a column can name, and the `styles` of a sheet's heading. Cells share
 * these style objects, because ExcelJS caches a style by its identity.
 */
export function createCellFormats({ currency, isRightToLeft }) {
  const textAlignment = isRightToLeft ? { horizontal: "right" } : { horizontal: "left", indent: 1 };
  const headingAlignment = {
    ...textAlignment,
    readingOrder: isRightToLeft ? "rtl" : "ltr",
    vertical: "middle",
    wrapText: true,
  };

  const formats = mapValues(listValueFormats(currency), (format, name) => {
    const { numFmt, horizontal = "right" } = format;
    const alignment = name === "text" ? textAlignment : { horizontal, readingOrder: "ltr" };
    const style = { numFmt, alignment, font: FONT };
    const totalStyle = { ...style, font: BOLD_FONT, fill: createFill("FFE8ECEF") };
    const headerStyle = {
      font: { ...BOLD_FONT, color: { argb: "FFFFFFFF" } },
      fill: createFill("FF1E293B"),
      alignment: { ...omit(alignment, ["readingOrder"]), vertical: "top", wrapText: true },
    };
    return { ...format, style, totalStyle, headerStyle };
  });

  const styles = {
    title: { font: { ...BOLD_FONT, size: 14 }, alignment: headingAlignment },
    note: { font: { ...FONT, color: { argb: "FF475569" } }, alignment: headingAlignment },
  };
  return { formats, styles };
}
