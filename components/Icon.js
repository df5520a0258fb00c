import { StyleSheet } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { IconSet } from '../theme/fonts.js';

const POINTING = ['arrow-left', 'chevron-left', 'chevron-right', 'undo-variant', 'redo-variant'];

/** Decoration: whatever holds an icon carries the words. */
const Icon = ({ name, size = 22, tone = 'ink' }) => {
  const { colors } = useTheme();
  const isMirrored = useLocale().direction === 'rtl' && POINTING.includes(name);
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={isMirrored && styles.mirrored}
    />
  );
};

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export default Icon;
