export function createFakeSounds() {
  const playedNames = [];

  return {
    async playSound(name) {
      playedNames.push(name);
    },
    playedNames,
  };
}
