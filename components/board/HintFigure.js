import { StyleSheet, View } from 'react-native';
import { useSession } from '../../contexts/ProgressContext.js';
import useHintPage from '../../hooks/useHintPage.js';
import Figure from '../figure/Figure.js';

/** Covers the grid while a hint is open. A tap goes through to the cell beneath. */
const HintFigure = ({ size }) => {
  const { puzzle } = useSession();
  const page = useHintPage();
  return (
    page && (
      <View style={styles.overlay}>
        <Figure figure={page.figure} size={size} puzzle={puzzle} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

export default HintFigure;
