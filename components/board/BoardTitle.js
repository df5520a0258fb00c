import { memo } from 'react';
import { useClock } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { recordOf } from '../../games/daily/records.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import { MODE_VIEWS } from '../modeViews.js';
import TitleBar from '../TitleBar.js';

const WARNING_MINUTES = 15;
const NARROW_WIDTH = 360;

const BoardTitle = ({ mode, boardRef, isActive, isPaused, setPaused }) => {
  const locale = useLocale();
  const { t, duration } = locale;
  const { today, minutesLeft } = useClock();
  const isCompleted = Boolean(recordOf(useSaved('dailies'), today));
  const isDayEnding = boardRef === today && !isCompleted && minutesLeft <= WARNING_MINUTES;

  return (
    <TitleBar
      title={MODE_VIEWS[mode].title(boardRef, locale)}
      variant={useSafeWindow().width < NARROW_WIDTH ? 'strong' : 'title'}
      note={
        isDayEnding && (
          <Label testID="board-warning" role="status" variant="small" tone="wrong" isCentered>
            {t('board.lastMinutes', { time: duration(minutesLeft) })}
          </Label>
        )
      }
      action={
        isActive ? (
          <IconButton
            testID="tool-pause"
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'board.resume' : 'tools.pause')}
            onPress={() => setPaused({ isPaused: !isPaused })}
          />
        ) : undefined
      }
    />
  );
};

export default memo(BoardTitle);
