// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import erase from '../assets/sounds/erase.wav';
import mistake from '../assets/sounds/mistake.wav';
import note from '../assets/sounds/note.wav';
import place from '../assets/sounds/place.wav';
import solved from '../assets/sounds/solved.wav';
import unit from '../assets/sounds/unit.wav';

export const loadSoundSources = async () => ({ erase, mistake, note, place, solved, unit });
