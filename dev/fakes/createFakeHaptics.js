export function createFakeHaptics() {
  const patterns = [];

  return {
    async vibrate(pattern) {
      patterns.push(pattern);
    },
    patterns,
  };
}
