import { mockAudioOutput } from "./support/audioModuleMock.js";
import { setAudioModeAsync } from "expo-audio";
import { createSounds } from "../../../mobile/src/adapters/createSounds.js";

beforeEach(() => {
  Object.assign(mockAudioOutput, { playedSources: [], playError: null });
});

test.each(["success", "refusal"])("playSound plays the %s file", async (name) => {
  await createSounds().playSound(name);

  expect(mockAudioOutput.playedSources).toEqual([`${name}.wav`]);
});

test("a sound plays again after it has ended", async () => {
  const sounds = createSounds();
  await sounds.playSound("success");

  await sounds.playSound("success");

  expect(mockAudioOutput.playedSources).toEqual(["success.wav", "success.wav"]);
});

test("sounds ignore the silent switch and do not interrupt other audio", () => {
  createSounds();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
});

test("playSound resolves when the audio session cannot be activated", async () => {
  mockAudioOutput.playError = new Error("Session activation failed");

  await expect(createSounds().playSound("success")).resolves.toBeUndefined();
});

test("playSound resolves when the audio mode was rejected", async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error("Audio service unavailable"));

  await expect(createSounds().playSound("success")).resolves.toBeUndefined();
});
