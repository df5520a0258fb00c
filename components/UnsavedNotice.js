import { View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useIsStored } from '../contexts/ProgressContext.js';
import { themedStyles } from '../hooks/themedStyles.js';
import { SPACE } from '../theme/spacing.js';
import Label from './Label.js';

const UnsavedNotice = () => {
  const styles = useStyles();
  const { t } = useLocale();
  if (useIsStored()) return null;

  return (
    <View testID="unsaved-notice" role="status" style={styles.notice}>
      <Label variant="tiny" isCentered>
        {t('trouble.notStored')}
      </Label>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  notice: { padding: SPACE.xs, backgroundColor: colors.sameDigit },
}));

export default UnsavedNotice;
