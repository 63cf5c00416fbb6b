/** Downloads a shared file, and copies shared text to the clipboard. */
export function createBrowserSharing() {
  return {
    async shareFile({ fileName, mediaType, bytes }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    shareText: (text) => navigator.clipboard.writeText(text),
  };
}
