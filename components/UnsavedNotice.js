import { View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useProgressStore, useSaveStatus } from '../contexts/ProgressContext.js';
import { themedStyles } from '../hooks/themedStyles.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import { SPACE } from '../theme/spacing.js';
import Button from './Button.js';
import Label from './Label.js';

/** A bar at the top of each page and sheet while some progress is only in memory. */
const UnsavedNotice = () => {
  const styles = useStyles();
  const { t } = useLocale();
  const store = useProgressStore();
  const { isSaved, readProblem } = useSaveStatus();
  const needsUpdate = readProblem === 'newer';
  const text = !isSaved && t(needsUpdate ? 'trouble.updateToSave' : 'trouble.notStored');
  useAnnouncement(text);
  if (isSaved) return null;

  return (
    <View testID="unsaved-notice" style={styles.notice}>
      <Label variant="tiny">{text}</Label>
      {!needsUpdate && (
        <Button
          testID="unsaved-retry"
          isCompact
          label={t('trouble.tryAgain')}
          onPress={store.retry}
          style={styles.button}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.sameDigit,
  },
  button: { maxWidth: '50%' },
}));

export default UnsavedNotice;
