import { View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useActions, useSaved } from '../../contexts/ProgressContext.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import ListRow from '../ListRow.js';

/** The whole row is the switch. The platform's own is too small a target, and cannot mirror. */
const SwitchRow = ({ setting }) => {
  const styles = useStyles();
  const { t } = useLocale();
  const isOn = useSaved('settings')[setting];
  const { changeSettings } = useActions();

  return (
    <ListRow
      testID={`setting-${setting}`}
      role="switch"
      aria-checked={isOn}
      title={t(`settings.${setting}`)}
      onPress={() => changeSettings({ changes: { [setting]: !isOn } })}
      trailing={
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
};

const useStyles = themedStyles((colors) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    alignItems: 'flex-start',
    backgroundColor: colors.muted,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.done },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));

export default SwitchRow;
