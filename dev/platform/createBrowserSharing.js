/** Downloads a shared CSV file, and copies shared text to the clipboard. */
export function createBrowserSharing() {
  return {
    async shareCsv({ fileName, text }) {
      const textWithByteOrderMark = text.replace(/^\uFEFF*/, "\uFEFF");
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([textWithByteOrderMark], { type: "text/csv" }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    shareText: (text) => navigator.clipboard.writeText(text),
  };
}
