export function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];

  return {
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    sharedFiles,
    sharedTexts,
  };
}
