import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext.js';
import { COLUMN_WIDTH, SPACE } from '../theme/spacing.js';
import UnsavedNotice from './UnsavedNotice.js';

/**
 * A screen's ground: a centred column in the safe area, which scrolls between `header` and `footer`
 * if it must. With `isText` it holds no button, so it takes focus itself for a keyboard to scroll it.
 */
const Page = ({ header, footer, style, isText, scrollRef, children }) => {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right),
  };

  return (
    <LinearGradient colors={[colors.pageTop, colors.pageBottom]} style={[styles.fill, safeArea]}>
      {header && <View style={styles.column}>{header}</View>}
      <ScrollView
        ref={scrollRef}
        tabIndex={isText ? 0 : undefined}
        alwaysBounceVertical={false}
        // Otherwise it takes a tap meant for a button, even one in a sheet, to close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, style]}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.column}>{footer}</View>}
      {/* At the foot, so that nothing moves under a finger when it appears. */}
      <UnsavedNotice />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.xs },
});

export default Page;
