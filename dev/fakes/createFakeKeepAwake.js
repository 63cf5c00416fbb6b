export function createFakeKeepAwake() {
  let isActive = false;

  return {
    async activate() {
      isActive = true;
    },
    async deactivate() {
      isActive = false;
    },
    isActive: () => isActive,
  };
}
