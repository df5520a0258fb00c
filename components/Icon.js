import { StyleSheet, Text } from 'react-native';
import GLYPHS from '../assets/icons/glyphs.json' with { type: 'json' };
import { useLocale } from '../contexts/LocaleContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { ICON_FAMILY } from '../theme/type.js';

const POINTING = ['arrow-left', 'chevron-left', 'chevron-right', 'undo-variant', 'redo-variant'];

/** A Material Community icon. It is decoration: whatever holds it carries the words. */
const Icon = ({ name, size = 22, tone = 'ink' }) => {
  const { colors } = useTheme();
  const isMirrored = useLocale().direction === 'rtl' && POINTING.includes(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colors[tone] }, isMirrored && styles.mirrored]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
};

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FAMILY, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default Icon;
