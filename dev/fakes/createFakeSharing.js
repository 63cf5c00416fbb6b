export function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];

  return {
    async shareCsv({ fileName, text }) {
      sharedFiles.push({ fileName, text });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    sharedFiles,
    sharedTexts,
  };
}
