// A small additive synthesiser for struck notes. It uses no noise, so its output never varies.
export const SAMPLE_RATE = 22050;

const ATTACK_SECONDS = 0.005;
const RELEASE_SHARE = 0.25;
const DECAY_RATE = 5;

// Each partial is [multiple of the pitch, level].
export const WOOD = [
  [1, 1],
  [2, 0.1],
  [4, 0.14],
];
export const FELT = [
  [1, 1],
  [2, 0.3],
  [3, 0.08],
];
export const CHIME = [
  [1, 1],
  [2, 0.22],
  [3, 0.07],
  [4, 0.04],
];

const toSamples = (seconds) => Math.round(seconds * SAMPLE_RATE);

const easeIn = (progress) => (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;

const strike = (mix, timbre, { pitch, endPitch = pitch, start = 0, seconds, level = 1 }) => {
  const offset = toSamples(start);
  const count = toSamples(seconds);
  let phase = 0;
  for (let index = 0; index < count; index += 1) {
    const progress = index / (count - 1);
    // A note that starts or stops away from silence clicks.
    const fade = easeIn(index / toSamples(ATTACK_SECONDS)) * easeIn((1 - progress) / RELEASE_SHARE);
    for (const [multiple, partialLevel] of timbre) {
      // Higher partials die sooner, as they do in a struck bar.
      const decay = Math.exp(-DECAY_RATE * Math.sqrt(multiple) * progress);
      mix[offset + index] += level * partialLevel * fade * decay * Math.sin(multiple * phase);
    }
    phase += (2 * Math.PI * pitch * (endPitch / pitch) ** progress) / SAMPLE_RATE;
  }
};

/** Mixes the notes and scales them so that the loudest sample is `peak`, out of 1. */
export const synthesise = ({ timbre, notes, peak }) => {
  const ends = notes.map(({ start = 0, seconds }) => toSamples(start) + toSamples(seconds));
  const mix = new Float64Array(Math.max(...ends));
  notes.forEach((note) => strike(mix, timbre, note));
  const loudest = mix.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return mix.map((sample) => (sample * peak) / loudest);
};
