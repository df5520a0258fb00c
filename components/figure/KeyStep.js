import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { explain } from '../../games/lessons/explanation.js';
import { resultFigure } from '../../games/lessons/figure.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import { SPACE } from '../../theme/spacing.js';
import Directed from '../Directed.js';
import Label from '../Label.js';
import Figure from './Figure.js';

const SMALLEST_LEGIBLE = 220;

/** One of a board's `neededSteps`, with a hint's figure and words. It leaves the words in view. */
const KeyStep = ({ puzzle, step }) => {
  const { t } = useLocale();
  const window = useSafeWindow();
  const [width, setWidth] = useState(SMALLEST_LEGIBLE);
  const figure = useMemo(() => resultFigure(step.board, step), [step]);
  const sentences = Object.values(explain(step)).map(({ key, values }) => t(key, values));
  const size = Math.min(width, Math.max(window.height / 2, SMALLEST_LEGIBLE));
  const isBeside = width >= 2 * size;

  return (
    <View
      style={[styles.step, isBeside && styles.beside]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Directed isLeftToRight style={styles.figure}>
        <Figure figure={figure} puzzle={puzzle} size={size} />
      </Directed>
      <Label testID="needed-step-text">{sentences.join(' ')}</Label>
    </View>
  );
};

const styles = StyleSheet.create({
  step: { gap: SPACE.md },
  beside: { flexDirection: 'row' },
  figure: { alignSelf: 'center' },
});

export default KeyStep;
