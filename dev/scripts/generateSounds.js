// Synthesizes the files in mobile/assets/sounds: `node dev/scripts/generateSounds.js`.
import { writeFileSync } from "node:fs";
import { sum } from "es-toolkit";

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_LENGTH = 44;
const PEAK_AMPLITUDE = 30_000;
// A tone without a fade starts and ends with a click.
const FADE_SAMPLE_COUNT = 120;

// The sounds differ in pitch, direction, length and timbre, so that they are distinct in noise.
const SOUNDS = {
  success: {
    harmonicGains: [0.85, 0.15],
    tones: [
      { frequencyHz: 1319, durationMs: 90 },
      { frequencyHz: 1976, durationMs: 170 },
    ],
  },
  refusal: {
    harmonicGains: [0.5, 0.25, 0.3, 0.1, 0.15],
    tones: [
      { frequencyHz: 466, durationMs: 200 },
      { frequencyHz: 0, durationMs: 60 },
      { frequencyHz: 330, durationMs: 340 },
    ],
  },
};

function synthesizeTone({ frequencyHz, durationMs }, harmonicGains) {
  const sampleCount = Math.round((SAMPLE_RATE * durationMs) / 1000);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const phase = (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE;
    const edgeDistance = Math.min(sampleIndex, sampleCount - sampleIndex);
    const envelope = Math.min(1, edgeDistance / FADE_SAMPLE_COUNT);
    return envelope * sum(harmonicGains.map((gain, index) => gain * Math.sin((index + 1) * phase)));
  });
}

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const bytes = Buffer.alloc(HEADER_LENGTH + samples.length * BYTES_PER_SAMPLE);
  bytes.write("RIFF", 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write("WAVEfmt ", 8);
  bytes.writeUInt32LE(16, 16); // Format chunk length
  bytes.writeUInt16LE(1, 20); // PCM
  bytes.writeUInt16LE(1, 22); // Channel count
  bytes.writeUInt32LE(SAMPLE_RATE, 24);
  bytes.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  bytes.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  bytes.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  bytes.write("data", 36);
  bytes.writeUInt32LE(bytes.length - HEADER_LENGTH, 40);
  for (const [index, sample] of samples.entries()) {
    bytes.writeInt16LE(
      Math.round(sample * PEAK_AMPLITUDE),
      HEADER_LENGTH + index * BYTES_PER_SAMPLE,
    );
  }
  return bytes;
}

for (const [name, { tones, harmonicGains }] of Object.entries(SOUNDS)) {
  const samples = tones.flatMap((tone) => synthesizeTone(tone, harmonicGains));
  const fileUrl = new URL(`../../mobile/assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(fileUrl, encodeWav(samples));
}
