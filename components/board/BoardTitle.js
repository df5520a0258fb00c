import { memo } from 'react';
import { useClock, useToday } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved, useSession } from '../../contexts/ProgressContext.js';
import { MODE_RULES } from '../../games/modes.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import { MODE_VIEWS } from '../modeViews.js';
import TitleBar from '../TitleBar.js';

const NARROW_WIDTH = 360;

/** One line at most, since the Board is fitted to the window. */
const Note = memo(function Note({ mode, boardRef, startedOn, isActive, isReplay }) {
  const locale = useLocale();
  const clock = useClock();
  const warning =
    isActive &&
    !isReplay &&
    MODE_VIEWS[mode].warning?.({ ref: boardRef, startedOn }, locale, clock);
  useAnnouncement(warning);

  if (!warning && !isReplay) return null;
  return (
    <Label
      testID={warning ? 'board-warning' : 'board-replaying'}
      variant="small"
      tone={warning ? 'wrong' : 'muted'}
      isCentered
    >
      {warning || locale.t('board.replay')}
    </Label>
  );
});

/** Reads the session, which every tap changes, and passes on only what a tap leaves alone. */
const SessionNote = () => {
  const { game, outcome } = useSession();
  const dailies = useSaved('dailies');
  const isActive = game.state === 'active';
  const isCompleted = Boolean(MODE_RULES[game.mode].finalRecord({ dailies }, game.ref));

  return (
    <Note
      mode={game.mode}
      boardRef={game.ref}
      startedOn={game.startedOn}
      isActive={isActive}
      isReplay={isActive ? isCompleted : outcome?.verdict === 'replay'}
    />
  );
};

const BoardTitle = ({ mode, boardRef, isActive, isPaused, setPaused }) => {
  const locale = useLocale();
  const today = useToday();

  return (
    <TitleBar
      title={MODE_VIEWS[mode].title(boardRef, locale, today)}
      variant={useSafeWindow().width < NARROW_WIDTH ? 'strong' : 'title'}
      note={<SessionNote />}
      action={
        isActive ? (
          <IconButton
            testID="tool-pause"
            icon={isPaused ? 'play' : 'pause'}
            label={locale.t(isPaused ? 'board.resume' : 'tools.pause')}
            onPress={() => setPaused({ isPaused: !isPaused })}
          />
        ) : undefined
      }
    />
  );
};

export default memo(BoardTitle);
