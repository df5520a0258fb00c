import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { DIGITS } from '../../engine/units.js';
import { SPACE } from '../../theme/spacing.js';
import Directed from '../Directed.js';
import DigitKey from './DigitKey.js';
import Tool from './Tool.js';

const SQUARE_PAD = [DIGITS.slice(0, 3), DIGITS.slice(3, 6), DIGITS.slice(6)];

const Toggles = memo(function Toggles({ play, labelSize }) {
  const settings = useSaved('settings');
  const { changeSettings } = useActions();
  const { isLargeText } = useTheme();

  const toggle = (name) => {
    changeSettings({ changes: { [name]: !settings[name] } });
    if (name === 'digitFirst') play.dismiss();
  };

  return (
    <View style={[styles.row, isLargeText && styles.wrapping]}>
      {['highlight', 'guide', 'digitFirst'].map((name) => (
        <Tool
          key={name}
          name={name}
          isPill
          labelSize={labelSize}
          isOn={settings[name]}
          onPress={() => toggle(name)}
        />
      ))}
    </View>
  );
});

/** The pad, the tools and the toggles. With `onGiveUp`, that takes the hint's place. */
const Controls = ({
  play,
  layout,
  left,
  chosenDigit,
  isDisabled,
  isNoting,
  canUndo,
  canRedo,
  onGiveUp,
}) => {
  const { isFolded, keyHeight, labelSize } = layout;
  const { isLargeText } = useTheme();
  const shape = { height: keyHeight, labelSize, isFolded };

  const tools = [
    { name: 'undo', onPress: play.undo, repeats: true, isDisabled: isDisabled || !canUndo },
    { name: 'redo', onPress: play.redo, repeats: true, isDisabled: isDisabled || !canRedo },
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
          isChosen={digit === chosenDigit}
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
        <View style={styles.row}>
          <View style={styles.toolColumn}>{tools.slice(0, 3)}</View>
          <View style={styles.padColumn}>{pad}</View>
          <View style={styles.toolColumn}>{tools.slice(3)}</View>
        </View>
      )}
      <Toggles play={play} labelSize={labelSize} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  tight: { gap: 2 },
  wrapping: { flexWrap: 'wrap', gap: SPACE.xs },
  toolColumn: { flex: 1, minWidth: 70, gap: SPACE.sm },
  padColumn: { flex: 3, gap: SPACE.sm },
});

export default memo(Controls);
