import { useLocale } from '../../contexts/LocaleContext.js';
import { MODE_RULES } from '../../games/modes.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { clockText } from '../../utils/durations.js';
import Button from '../Button.js';
import Label from '../Label.js';
import ContinueButton from './ContinueButton.js';

/** Under a finished grid, in the pad's place. */
const SolvedPanel = ({ game }) => {
  const { t } = useLocale();
  const openBoard = useOpenBoard();

  return (
    <>
      <Label testID="board-solved" variant="title" tone="done" isCentered>
        {t('daily.solved', { time: clockText(game.elapsedMs) })}
      </Label>
      <ContinueButton testID="solved-continue" game={game} />
      {MODE_RULES[game.mode].canReplay && (
        <Button
          testID="board-replay"
          label={t('board.playAgain')}
          onPress={() => openBoard(game.ref, { isReplay: true })}
        />
      )}
    </>
  );
};

export default SolvedPanel;
