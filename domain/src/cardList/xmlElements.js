// These functions only locate elements, so that SheetJS can parse a few of them at a time.

const ELEMENTS_PER_CHUNK = 200;

/** Returns the XML between the tags of the only element called `name`, or "" when it has none. */
export function getElementContent(xml, name) {
  const startTag = new RegExp(`<((?:\\w+:)?${name})(?:\\s[^<>]*)?>`).exec(xml);
  if (!startTag) return "";
  const endIndex = xml.lastIndexOf(`</${startTag[1]}`);
  return endIndex === -1 ? "" : xml.slice(startTag.index + startTag[0].length, endIndex);
}

/** Splits a sequence of elements called `name` before each start tag. */
export async function splitElements(xml, name, progress) {
  const startTagPattern = new RegExp(`<(?:\\w+:)?${name}[\\s/>]`, "g");
  const elements = [];
  let startTag = startTagPattern.exec(xml);
  while (startTag) {
    if (elements.length % ELEMENTS_PER_CHUNK === 0) {
      await progress.report(startTag.index / xml.length);
    }
    const nextStartTag = startTagPattern.exec(xml);
    elements.push(xml.slice(startTag.index, nextStartTag?.index));
    startTag = nextStartTag;
  }
  return elements;
}
