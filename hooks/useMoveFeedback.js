import { useEffect, useRef } from 'react';
import { useLocale } from '../contexts/LocaleContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { announce } from '../services/announcer';
import { pulse } from '../services/haptics.js';
import { playSound, prepareSounds } from '../services/sound.js';

const SPOKEN = { place: 'spoken.placed', unit: 'spoken.placed', mistake: 'spoken.mistake' };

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
    if (sound) playSound(event.kind);
    if (haptics) pulse(event.kind);
    if (SPOKEN[event.kind]) announce(t(SPOKEN[event.kind], { a: event.digit }));
  }, [event, sound, haptics, t]);
};

export default useMoveFeedback;
