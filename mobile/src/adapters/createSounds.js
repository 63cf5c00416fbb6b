import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { mapValues } from "es-toolkit";
import refusalSound from "../../assets/sounds/refusal.wav";
import successSound from "../../assets/sounds/success.wav";
import { ignoreNativeError } from "./nativeErrors.js";

const SOUND_FILES = { success: successSound, refusal: refusalSound };

async function loadPlayers() {
  // Staff keep their phones silenced at work, so only the app's own setting mutes a result.
  // `mixWithOthers` keeps a sound from pausing the music that the same phone plays.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  // On iOS, activating the audio session for each sound would block the JavaScript thread.
  return mapValues(SOUND_FILES, (file) =>
    createAudioPlayer(file, { keepAudioSessionActive: true }),
  );
}

/** `playSound(name)` takes "success" or "refusal", and resolves even if the audio system fails. */
export function createSounds() {
  const playersPromise = loadPlayers().catch(ignoreNativeError);

  async function restartPlayer(name) {
    const players = await playersPromise;
    if (!players) return;
    // A player stays at the end of its sound after playback.
    await players[name].seekTo(0);
    players[name].play();
  }

  return { playSound: (name) => restartPlayer(name).catch(ignoreNativeError) };
}
