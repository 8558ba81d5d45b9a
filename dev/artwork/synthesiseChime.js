const SAMPLE_RATE = 44_100;
const SAMPLE_BYTES = 2;
const FULL_SCALE = 32_767;
const SECONDS = 0.9;

// Two quiet bell notes, the second a fifth above the first.
const NOTES = [{ hertz: 783.99, start: 0, level: 0.2 }, { hertz: 1174.66, start: 0.11, level: 0.15 }];
const ATTACK_SECONDS = 0.012;
const DECAY_SECONDS = 0.16;
const OVERTONE_LEVEL = 0.15;

const noteAt = (time, { hertz, start, level }) => {
  const age = Math.max(time - start, 0);
  const phase = 2 * Math.PI * hertz * age;
  const decay = Math.exp(-age / DECAY_SECONDS);
  const tone = Math.sin(phase) + OVERTONE_LEVEL * decay * Math.sin(2 * phase);
  return level * Math.min(age / ATTACK_SECONDS, 1) * decay * tone;
};

const littleEndian = (bytes, value) => {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
};

const chunk = (name, parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(4, body.length), body]);
};

const MONO_PCM = chunk('fmt ', [
  littleEndian(2, 1),
  littleEndian(2, 1),
  littleEndian(4, SAMPLE_RATE),
  littleEndian(4, SAMPLE_RATE * SAMPLE_BYTES),
  littleEndian(2, SAMPLE_BYTES),
  littleEndian(2, SAMPLE_BYTES * 8),
]);

// The bytes of a WAV file.
const synthesiseChime = () => {
  const samples = Array.from({ length: SECONDS * SAMPLE_RATE }, (_, index) => {
    const time = index / SAMPLE_RATE;
    // Ending on exact silence spares the speaker a click.
    const level = NOTES.reduce((sum, note) => sum + noteAt(time, note), 0) * (1 - time / SECONDS);
    return littleEndian(SAMPLE_BYTES, Math.round(level * FULL_SCALE));
  });
  return chunk('RIFF', [Buffer.from('WAVE'), MONO_PCM, chunk('data', samples)]);
};

export default synthesiseChime;
