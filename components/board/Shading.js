import { memo } from 'react';
import { View } from 'react-native';
import { useSaved } from '../../contexts/ProgressContext.js';
import { shadingOf } from '../../games/sudoku/shading.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import { rectangleOver } from './layout.js';

/** A few rectangles under the cells, so that a new selection need not render each cell it tints. */
const Shading = ({ board, selected, highlighted, struckCells, cellSize }) => {
  const styles = useStyles();
  const tints = shadingOf(board, { selected, highlighted, struckCells }, useSaved('settings'));
  return tints.map(({ shade, cells }, layer) => (
    <View key={layer} testID="tint" style={[styles[shade], rectangleOver(cells, cellSize)]} />
  ));
};

const useStyles = themedStyles((colors) => {
  const tint = (shade) => ({ position: 'absolute', backgroundColor: colors[shade] });
  return {
    peer: tint('peer'),
    guide: tint('guide'),
    sameDigit: tint('sameDigit'),
    // The ring tells the selection from the other tints with no colour.
    selected: { ...tint('selected'), borderWidth: 2, borderColor: colors.accent },
  };
});

export default memo(Shading);
