import { useMemo } from 'react';
import { useSaved, useSession } from '../../contexts/ProgressContext.js';
import { MODE_RULES } from '../../games/modes.js';
import { digitsLeft } from '../../games/sudoku/board.js';
import Controls from './Controls.js';
import HintPanel from './HintPanel.js';
import SolvedPanel from './SolvedPanel.js';

/** What lies under or beside the grid: the controls, a hint, or the way on from a solve. */
const Panel = ({ play, layout, onGiveUp }) => {
  const { game, puzzle, hint, isPaused, chosenDigit } = useSession();
  const { digitFirst } = useSaved('settings');
  const left = useMemo(() => digitsLeft(game.cells, puzzle), [game.cells, puzzle]);

  if (game.state === 'solved') return <SolvedPanel game={game} />;
  if (hint && !isPaused) return <HintPanel hint={hint} play={play} height={layout.panelHeight} />;
  return (
    <Controls
      play={play}
      layout={layout}
      left={left}
      isDisabled={isPaused}
      isNoting={game.isNoting}
      chosenDigit={digitFirst ? chosenDigit : 0}
      canUndo={game.history.length > 0}
      canRedo={game.undone.length > 0}
      onGiveUp={MODE_RULES[game.mode].hasHints ? undefined : onGiveUp}
    />
  );
};

export default Panel;
