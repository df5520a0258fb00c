import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { DIGITS } from '../../engine/units.js';
import { SPACE } from '../../theme/spacing.js';
import Directed from '../Directed.js';
import DigitKey from './DigitKey.js';
import Toggles from './Toggles.js';
import Tool from './Tool.js';

const SQUARE_PAD = [DIGITS.slice(0, 3), DIGITS.slice(3, 6), DIGITS.slice(6)];

/** The pad, the tools and the toggles. With `onGiveUp`, that takes the hint's place. */
const Controls = ({ play, layout, left, isDisabled, isNoting, canUndo, canRedo, onGiveUp }) => {
  const { isFolded, keyHeight } = layout;
  const { isLargeText } = useTheme();
  const shape = { height: keyHeight, isFolded };

  const tools = [
    { name: 'undo', onPress: play.undo, isDisabled: isDisabled || !canUndo },
    { name: 'redo', onPress: play.redo, isDisabled: isDisabled || !canRedo },
    { name: 'erase', onPress: play.erase },
    { name: 'notes', onPress: play.switchNoting, isOn: isNoting },
    { name: 'fill', onPress: play.fillNotes },
    onGiveUp ? { name: 'giveUp', onPress: onGiveUp } : { name: 'hint', onPress: play.openHint },
  ].map((tool) => <Tool key={tool.name} isDisabled={isDisabled} {...shape} {...tool} />);

  const pad = (isFolded ? [DIGITS] : SQUARE_PAD).map((digits) => (
    <Directed key={digits[0]} isLeftToRight style={[styles.row, isFolded && styles.tight]}>
      {digits.map((digit) => (
        <DigitKey
          key={digit}
          digit={digit}
          left={left[digit - 1]}
          isNoting={isNoting}
          isDisabled={isDisabled}
          onPress={play.pressDigit}
          {...shape}
        />
      ))}
    </Directed>
  ));

  return (
    <>
      {isFolded ? (
        <>
          {pad}
          <View style={[styles.row, styles.tight, isLargeText && styles.wrapping]}>{tools}</View>
        </>
      ) : (
        <View style={[styles.row, styles.spread]}>
          <View style={styles.toolColumn}>{tools.slice(0, 3)}</View>
          <View style={styles.padColumn}>{pad}</View>
          <View style={styles.toolColumn}>{tools.slice(3)}</View>
        </View>
      )}
      <Toggles />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  tight: { gap: 2 },
  spread: { gap: SPACE.md },
  wrapping: { flexWrap: 'wrap', gap: SPACE.xs },
  toolColumn: { flex: 1, gap: SPACE.sm },
  padColumn: { flex: 3, gap: SPACE.sm },
});

export default memo(Controls);
