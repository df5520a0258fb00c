import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremium } from '../../contexts/PremiumContext.js';
import { useActions } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { groupProps } from '../../services/announcer';
import { PALETTES } from '../../theme/palettes.js';
import Card from '../Card.js';
import RadioRow from '../RadioRow.js';

const swatchOf = ({ pageBottom, frame, accent }) => (
  <View
    testID="swatch"
    style={[styles.swatch, { backgroundColor: pageBottom, borderColor: frame }]}
  >
    <View style={[styles.dot, { backgroundColor: accent }]} />
  </View>
);

const ThemeList = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { name: inForce } = useTheme();
  const isPremium = useIsPremium();
  const { changeSettings } = useActions();

  return (
    <Card isFlush {...groupProps('radiogroup', t('settings.theme'))}>
      {Object.entries(PALETTES).map(([theme, palette]) => {
        const isLocked = palette.isPremium && !isPremium;
        return (
          <RadioRow
            key={theme}
            testID={`theme-${theme}`}
            leading={swatchOf(palette)}
            title={t(`settings.themes.${theme}`)}
            line={isLocked && t('premium.title')}
            isChosen={theme === inForce}
            isLocked={isLocked}
            onPress={() =>
              isLocked
                ? navigation.navigate('Premium', { theme })
                : changeSettings({ changes: { theme } })
            }
          />
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  swatch: { padding: 7, borderRadius: 8, borderWidth: 1 },
  dot: { width: 12, height: 12, borderRadius: 6 },
});

export default ThemeList;
