// Writes the game's sounds to assets/sounds/: as files for the phones, and as text for the web.
import { mkdirSync, writeFileSync } from 'node:fs';
import { CHIME, FELT, SAMPLE_RATE, WOOD, synthesise } from './synth.js';
import { encodeWav } from './wav.js';

// One pentatonic scale keeps overlapping sounds in tune. Phone speakers lose anything much lower.
const HZ = {
  E4: 329.63,
  G4: 392,
  C5: 523.25,
  D5: 587.33,
  E5: 659.26,
  G5: 783.99,
  C6: 1046.5,
  E6: 1318.51,
};

// The more often a sound is heard, the shorter and quieter it is.
const SOUNDS = {
  place: { timbre: WOOD, peak: 0.36, notes: [{ pitch: HZ.E5, seconds: 0.15 }] },
  note: { timbre: WOOD, peak: 0.2, notes: [{ pitch: HZ.C6, seconds: 0.07 }] },
  erase: { timbre: FELT, peak: 0.26, notes: [{ pitch: HZ.D5, endPitch: HZ.E4, seconds: 0.14 }] },
  mistake: {
    timbre: FELT,
    peak: 0.4,
    notes: [
      { pitch: HZ.G4, seconds: 0.18, level: 0.9 },
      { pitch: HZ.E4, start: 0.11, seconds: 0.28 },
    ],
  },
  unit: {
    timbre: CHIME,
    peak: 0.4,
    notes: [
      { pitch: HZ.E5, seconds: 0.3, level: 0.8 },
      { pitch: HZ.G5, start: 0.07, seconds: 0.35, level: 0.85 },
      { pitch: HZ.C6, start: 0.14, seconds: 0.5 },
    ],
  },
  solved: {
    timbre: CHIME,
    peak: 0.5,
    notes: [
      { pitch: HZ.C5, seconds: 0.6 },
      { pitch: HZ.E5, start: 0.1, seconds: 0.6 },
      { pitch: HZ.G5, start: 0.2, seconds: 0.6 },
      { pitch: HZ.C6, start: 0.3, seconds: 0.6 },
      { pitch: HZ.C5, start: 0.46, seconds: 1.1, level: 0.6 },
      { pitch: HZ.G5, start: 0.47, seconds: 1.1, level: 0.5 },
      { pitch: HZ.E6, start: 0.48, seconds: 1.1, level: 0.7 },
    ],
  },
};

const folder = new URL('../../assets/sounds/', import.meta.url);
mkdirSync(folder, { recursive: true });

const dataUrls = {};
for (const [name, sound] of Object.entries(SOUNDS)) {
  const wav = encodeWav(synthesise(sound), SAMPLE_RATE);
  writeFileSync(new URL(`${name}.wav`, folder), wav);
  dataUrls[name] = `data:audio/wav;base64,${wav.toString('base64')}`;
  console.log(`assets/sounds/${name}.wav: ${wav.length} bytes`);
}
writeFileSync(new URL('dataUrls.json', folder), `${JSON.stringify(dataUrls, null, 2)}\n`);
