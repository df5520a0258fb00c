import { View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useProgressStore, useSaveStatus } from '../contexts/ProgressContext.js';
import { themedStyles } from '../hooks/themedStyles.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import { SPACE } from '../theme/spacing.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

// The bar never scrolls away, so at the largest text it must still leave room to play.
const MAX_TEXT_SIZE = 20;

/** A bar on each page and sheet while some progress is only in memory. */
const UnsavedNotice = () => {
  const styles = useStyles();
  const { t } = useLocale();
  const store = useProgressStore();
  const { isSaved, readProblem } = useSaveStatus();
  const needsUpdate = readProblem === 'newer';
  const text = !isSaved && t(needsUpdate ? 'trouble.updateToSave' : 'trouble.notStored');
  useAnnouncement(text);
  if (isSaved) return null;

  const message = (
    <Label variant="small" maxSize={MAX_TEXT_SIZE} isCentered>
      {text}
    </Label>
  );
  return (
    <View testID="unsaved-notice" style={styles.notice}>
      {needsUpdate ? (
        <View style={styles.words}>{message}</View>
      ) : (
        <Touchable testID="unsaved-retry" onPress={store.retry} style={styles.words}>
          {message}
          <Label variant="value" maxSize={MAX_TEXT_SIZE} style={styles.link}>
            {t('trouble.tryAgain')}
          </Label>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  notice: { backgroundColor: colors.sameDigit },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.sm,
    padding: SPACE.xs,
  },
  link: { textDecorationLine: 'underline' },
}));

export default UnsavedNotice;
