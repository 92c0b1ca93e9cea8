// Writes tone.wav: `node assets/audio/generateTone.mjs`.
// Pure sine waves make a rattle or distortion easy to hear, and an earpiece can reproduce all three frequencies.
import { Buffer } from "node:buffer";
import { writeFileSync } from "node:fs";

const FREQUENCIES_HZ = [440, 880, 1_760];
const SAMPLE_RATE_HZ = 16_000;
const NOTE_SAMPLE_COUNT = 0.75 * SAMPLE_RATE_HZ;
/** A note that starts or ends abruptly clicks like a damaged speaker. */
const FADE_SAMPLE_COUNT = 0.04 * SAMPLE_RATE_HZ;
const PEAK_AMPLITUDE = 0.5 * 32_767;

function createNoteSamples(frequencyHz) {
  return Array.from({ length: NOTE_SAMPLE_COUNT }, (_, index) => {
    const gain = Math.min(1, index / FADE_SAMPLE_COUNT, (NOTE_SAMPLE_COUNT - index) / FADE_SAMPLE_COUNT);
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ));
  });
}

function encodeWav(samples) {
  const dataByteCount = samples.length * 2;
  const wav = Buffer.alloc(44 + dataByteCount);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(36 + dataByteCount, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write("data", 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(sample, 44 + index * 2));
  return wav;
}

writeFileSync(new URL("tone.wav", import.meta.url), encodeWav(FREQUENCIES_HZ.flatMap(createNoteSamples)));
