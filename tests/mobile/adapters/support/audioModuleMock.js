// Models expo-audio's players: `seekTo` is asynchronous, `play` is synchronous, and a player that
// has reached the end of its source stays there and plays nothing.
export const mockAudioOutput = { playedSources: [], playError: null };

jest.mock("../../../../mobile/assets/sounds/success.wav", () => "success.wav");
jest.mock("../../../../mobile/assets/sounds/refusal.wav", () => "refusal.wav");

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer(source) {
    let isAtEnd = false;
    return {
      async seekTo(seconds) {
        await Promise.resolve();
        if (seconds === 0) isAtEnd = false;
      },
      play() {
        if (mockAudioOutput.playError) throw mockAudioOutput.playError;
        if (!isAtEnd) mockAudioOutput.playedSources.push(source);
        isAtEnd = true;
      },
    };
  },
}));
