import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { dailyPuzzle } from '../../games/daily/schedule.js';
import { cellsLeft } from '../../games/sudoku/board.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { clockText } from '../../utils/durations.js';
import Button from '../Button.js';

const DailyButton = ({ date, record }) => {
  const { t } = useLocale();
  const openBoard = useOpenBoard();
  const game = useSaved('games')[date];

  const label = () => {
    if (record) return t('daily.solved', { time: clockText(record.timeMs) });
    if (!game) return t('daily.play');
    const count = cellsLeft(game.cells, dailyPuzzle(date));
    return t('daily.resume', { time: clockText(game.elapsedMs), count });
  };

  return (
    <Button
      testID="home-daily"
      isPrimary={!record}
      icon={record ? 'check' : 'play'}
      label={label()}
      onPress={() => openBoard(date)}
    />
  );
};

export default DailyButton;
