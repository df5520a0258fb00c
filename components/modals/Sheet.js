import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasScreenArrived } from '../../contexts/ArrivalContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import useReducedMotion from '../../hooks/useReducedMotion.js';
import { COLUMN_WIDTH, SPACE } from '../../theme/spacing.js';
import Directed from '../Directed.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import Row from '../Row.js';
import TapArea from '../TapArea';
import UnsavedNotice from '../UnsavedNotice.js';

// Left to itself, a Modal turns an iPhone upright.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A bottom sheet. It steps aside while another screen covers its own. `footer` never scrolls. */
const Sheet = ({ testID, title, onClose, footer, children }) => {
  const styles = useStyles();
  const { t } = useLocale();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const hasScreenArrived = useHasScreenArrived();
  if (!useIsFocused() || !hasScreenArrived) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType={animation}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Directed
          // VoiceOver's escape gesture climbs the native views, so this one must stay among them.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.room, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}
        >
          <TapArea aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <UnsavedNotice />
          <View style={styles.gap} />
          <View testID={testID} style={[styles.sheet, { paddingBottom: bottom }]}>
            <ScrollView
              // New content under a new title starts at the top.
              key={title}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Row>
                <Label variant="heading" role="heading" style={styles.title}>
                  {title}
                </Label>
                <IconButton
                  testID="sheet-close"
                  isBare
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </Directed>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: { flex: 1 },
  gap: { flexGrow: 1, minHeight: SPACE.xl, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
  title: { flex: 1 },
  footer: { padding: SPACE.lg, paddingTop: SPACE.xs },
}));

export default Sheet;
