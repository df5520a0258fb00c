import { memo } from 'react';
import { useClock } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved, useSession } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { MODE_RULES } from '../../games/modes.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import { MODE_VIEWS } from '../modeViews.js';
import TitleBar from '../TitleBar.js';

const NARROW_WIDTH = 360;

// Below this a long title may take two lines, and the Board has no room for a note under those.
const ONE_LINE_WIDTH = 390;

const Title = memo(function Title({ startedOn, isReplay, ...board }) {
  const { mode, boardRef, isActive, isPaused, setPaused } = board;
  const locale = useLocale();
  const clock = useClock();
  const { isLargeText } = useTheme();
  const { width } = useSafeWindow();

  const view = MODE_VIEWS[mode];
  const warning =
    isActive && !isReplay && view.warning?.({ ref: boardRef, startedOn }, locale, clock);
  const note = isReplay ? locale.t('board.replay') : warning;
  const isBrief = Boolean(note) && width < ONE_LINE_WIDTH;
  useAnnouncement(warning);

  return (
    <TitleBar
      title={view.title(boardRef, locale, { today: clock.today, isBrief })}
      variant={width < NARROW_WIDTH ? 'strong' : 'title'}
      note={
        note && (
          <Label
            testID={isReplay ? 'board-replaying' : 'board-warning'}
            variant="small"
            tone={isReplay ? 'muted' : 'wrong'}
            isCentered={!isLargeText}
          >
            {note}
          </Label>
        )
      }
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
});

/** Reads the session, which every tap changes, and passes on only what a tap leaves alone. */
const BoardTitle = (props) => {
  const { game, outcome } = useSession();
  const dailies = useSaved('dailies');
  const isCompleted = Boolean(MODE_RULES[game.mode].finalRecord({ dailies }, game.ref));
  const isReplay = game.state === 'active' ? isCompleted : outcome?.verdict === 'replay';
  return <Title {...props} startedOn={game.startedOn} isReplay={isReplay} />;
};

export default BoardTitle;
