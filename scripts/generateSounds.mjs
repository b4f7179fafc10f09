/** Synthesizes the alarm sounds in assets/sounds. Run with `node scripts/generateSounds.mjs`. */
import { writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url);
const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.95 * 32_767;
const ATTACK_S = 0.008;
const FADE_OUT_S = 0.5;

/** iOS replaces a notification sound of 30 seconds or more with its default sound. */
const DURATION_S = 24;

/**
 * `notes` are MIDI numbers, one per `stepS`, where 0 is a rest. `partials` are
 * `[frequencyRatio, amplitude]`. The gain rises from `initialGain` to 1 over the first half.
 */
const SOUNDS = {
  first_light: {
    notes: [69, 76, 81, 85, 83, 0, 0, 0, 66, 73, 78, 83, 81, 0, 0, 0],
    stepS: 0.375,
    decayS: 0.9,
    initialGain: 0.3,
    partials: [
      [1, 1],
      [2, 0.3],
      [3, 0.08],
    ],
  },
  morning_dew: {
    notes: [72, 79, 76, 84, 0, 79, 81, 0, 74, 81, 77, 86, 0, 83, 84, 0, 0, 0, 0, 0],
    stepS: 0.2,
    decayS: 0.3,
    initialGain: 0.45,
    partials: [
      [1, 1],
      [4, 0.22],
    ],
  },
  daybreak: {
    notes: [79, 83, 86, 91, 86, 91, 0, 0, 81, 84, 88, 93, 90, 91, 0, 0],
    stepS: 0.15,
    decayS: 0.4,
    initialGain: 0.75,
    partials: [
      [1, 1],
      [2, 0.55],
      [3, 0.3],
    ],
  },
};

function getFrequencyHz(note) {
  return 440 * 2 ** ((note - 69) / 12);
}

/** Higher partials decay faster, as they do in a struck bar or bell. */
function getNoteAmplitude({ partials, decayS }, note, timeS) {
  const amplitude = partials.reduce((sum, [frequencyRatio, partialAmplitude]) => {
    const phase = 2 * Math.PI * getFrequencyHz(note) * frequencyRatio * timeS;
    return sum + partialAmplitude * Math.sin(phase) * Math.exp((-timeS * frequencyRatio) / decayS);
  }, 0);
  return amplitude * Math.min(1, timeS / ATTACK_S);
}

function synthesizeSamples(sound) {
  const { notes, stepS, initialGain } = sound;
  return Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    let amplitude = 0;
    for (let step = 0; step * stepS <= timeS; step += 1) {
      const note = notes[step % notes.length];
      if (note) amplitude += getNoteAmplitude(sound, note, timeS - step * stepS);
    }
    const risingGain = initialGain + ((1 - initialGain) * timeS) / (DURATION_S / 2);
    return amplitude * Math.min(1, risingGain, (DURATION_S - timeS) / FADE_OUT_S);
  });
}

function encodeChunk(chunkId, ...parts) {
  const body = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32LE(body.length);
  return Buffer.concat([Buffer.from(chunkId), size, body]);
}

/** Encodes `samples` as normalized 16-bit mono PCM. */
function encodeWav(samples) {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channel count
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE);
  });

  const chunks = [encodeChunk('fmt ', format), encodeChunk('data', data)];
  return encodeChunk('RIFF', Buffer.from('WAVE'), ...chunks);
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(new URL(`${name}.wav`, OUTPUT_DIRECTORY), encodeWav(synthesizeSamples(sound)));
}
