import { useSaved, useSession } from '../../contexts/ProgressContext.js';
import { bitOf, digitAt } from '../../engine/candidates.js';
import { CELLS } from '../../engine/units.js';
import { cellKind } from '../../games/sudoku/board.js';
import { highlightedDigit } from '../../games/sudoku/shading.js';
import Cell from './Cell.js';
import Shading from './Shading.js';

const Cells = ({ cellSize, styles, onSelect }) => {
  const { game, puzzle, ...session } = useSession();
  const selected = game.state === 'solved' ? null : session.selected;
  const highlighted = highlightedDigit(game.cells, selected, useSaved('settings'));

  // A cell gets primitives and stable values only, so a tap renders just those that it changes.
  const renderCell = (cell) => {
    const digit = digitAt(game.cells, cell);
    const notes = digit ? 0 : game.notes[cell];
    return (
      <Cell
        key={cell}
        cell={cell}
        digit={digit}
        kind={cellKind(game.cells, puzzle, cell)}
        notes={notes}
        matchingNote={highlighted && notes & bitOf(highlighted) ? highlighted : 0}
        isSelected={cell === selected}
        isTabStop={cell === (selected ?? 0)}
        styles={styles}
        onSelect={onSelect}
      />
    );
  };

  return (
    <>
      <Shading board={game.cells} selected={selected} cellSize={cellSize} />
      {CELLS.map(renderCell)}
    </>
  );
};

export default Cells;
