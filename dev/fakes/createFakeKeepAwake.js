export function createFakeKeepAwake() {
  const activeTags = new Set();

  return {
    async activate(tag) {
      activeTags.add(tag);
    },
    async deactivate(tag) {
      activeTags.delete(tag);
    },
    isActive: () => activeTags.size > 0,
  };
}
