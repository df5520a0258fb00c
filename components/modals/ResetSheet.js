import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useActions, useProgressStore } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import { RADIUS, SPACE } from '../../theme/spacing.js';
import { isSameWord, isStartOfWord } from '../../utils/text.js';
import Button from '../Button.js';
import Label from '../Label.js';
import Sheet from './Sheet.js';

// Every keyboard can type this one.
const LATIN_WORD = 'RESET';

const ResetSheet = ({ onClose }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { text, colors } = useTheme();
  const { resetProgress } = useActions();
  const store = useProgressStore();
  const [status, setStatus] = useState('asking');
  const [typed, setTyped] = useState('');
  const word = t('settings.resetWord');
  const prompt = t('settings.resetPrompt', { word });
  const words = [word, LATIN_WORD];
  const isConfirmed = words.some((each) => isSameWord(typed, each));
  const isMistyped = !words.some((each) => isStartOfWord(typed, each));
  const mismatch = isMistyped && t('settings.resetMismatch', { word });
  const failure = status === 'failed' && t('settings.resetFailed');
  useAnnouncement(mismatch || failure);

  const reset = async () => {
    setStatus('erasing');
    if (!(await store.reset())) {
      setStatus('failed');
      return;
    }
    resetProgress();
    onClose();
    navigation.popToTop();
  };

  return (
    <Sheet testID="reset-sheet" title={t('settings.reset')} onClose={onClose}>
      <Label tone="muted">{t('settings.resetBody')}</Label>
      <Label variant="strong">{prompt}</Label>
      <TextInput
        testID="reset-word"
        aria-label={prompt}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        allowFontScaling={false}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        style={[text.body, styles.input]}
      />
      {mismatch && (
        <Label testID="reset-mismatch" variant="small" tone="wrong">
          {mismatch}
        </Label>
      )}
      {failure && (
        <Label testID="reset-failed" tone="wrong">
          {failure}
        </Label>
      )}
      <Button
        testID="reset-confirm"
        isPrimary
        isDanger
        label={t('settings.reset')}
        disabled={!isConfirmed || status === 'erasing'}
        onPress={reset}
      />
      <Button label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
};

const useStyles = themedStyles((colors) => ({
  input: {
    padding: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.frame,
    color: colors.ink,
  },
}));

export default ResetSheet;
