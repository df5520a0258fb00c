import { useEffect, useRef } from 'react';
import { useLocale } from '../contexts/LocaleContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { positionOf } from '../games/sudoku/board.js';
import { announce } from '../services/announcer';
import { pulse } from '../services/haptics.js';
import { playSound, prepareSounds } from '../services/sound.js';

// For each kind of event:
//   cue        the name of its sound and of its pulse
//   words      what a screen reader says
//   namesCell  whether it then says where, since the player did not choose the cell
const FEEDBACK = {
  place: { cue: 'place', words: 'spoken.placed' },
  unit: { cue: 'unit', words: 'spoken.placed' },
  solved: { cue: 'solved', words: 'spoken.solved' },
  mistake: { cue: 'mistake', words: 'spoken.mistake' },
  noteOn: { cue: 'note', words: 'spoken.noteOn' },
  noteOff: { cue: 'note', words: 'spoken.noteOff' },
  erase: { cue: 'erase', words: 'spoken.erased' },
  undo: { cue: 'erase', words: 'spoken.undone', namesCell: true },
  redo: { cue: 'note', words: 'spoken.redone', namesCell: true },
  fill: { cue: 'note', words: 'spoken.filled' },
  strike: { cue: 'erase', words: 'spoken.struck' },
};

/** Answers each of a session's events once, with sound, touch and speech. */
const useMoveFeedback = (event) => {
  const { sound, haptics } = useSaved('settings');
  const { t } = useLocale();
  const answered = useRef(event);

  useEffect(() => {
    if (sound) prepareSounds();
  }, [sound]);

  useEffect(() => {
    if (!event || event === answered.current) return;
    answered.current = event;
    const { kind, cell, digit, count } = event;
    const { cue, words, namesCell } = FEEDBACK[kind];
    if (sound) playSound(cue);
    if (haptics) pulse(cue);
    announce(t(words, { a: digit, count }));
    if (namesCell && Number.isInteger(cell)) announce(t('spoken.position', positionOf(cell)));
  }, [event, sound, haptics, t]);
};

export default useMoveFeedback;
