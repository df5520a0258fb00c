import { useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import GridLines from '../figure/GridLines.js';
import Cells from './Cells.js';
import { gridStyles } from './gridStyles.js';
import { FRAME_WIDTH } from './layout.js';

const Grid = ({ cellSize, onSelect }) => {
  const { t } = useLocale();
  const { colors } = useTheme();
  const styles = useMemo(() => gridStyles(colors, cellSize), [colors, cellSize]);

  return (
    <View role="group" aria-label={t('spoken.grid')} style={styles.grid}>
      <Cells cellSize={cellSize} styles={styles} onSelect={onSelect} />
      <View aria-hidden style={styles.lines}>
        <Svg width="100%" height="100%">
          <GridLines cellSize={cellSize} inset={FRAME_WIDTH} />
        </Svg>
      </View>
    </View>
  );
};

export default Grid;
