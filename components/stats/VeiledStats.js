import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { SPACE } from '../../theme/spacing.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Label from '../Label.js';
import Meter from './Meter.js';

// Only the shape of a chart lies under each veil, so there is no figure to leak.
const OUTLINES = { successRate: [0.9, 0.7], mistakesPerSolve: [0.4, 0.6], timeByTier: [0.8, 0.3] };

const VeiledStats = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { surface } = useTheme().colors;

  return (
    <Card testID="stats-veiled">
      {Object.entries(OUTLINES).map(([name, shares]) => (
        <View key={name} style={styles.stack}>
          <Label variant="strong">{t(`stats.${name}`)}</Label>
          <View style={styles.stack}>
            {shares.map((share) => (
              <Meter key={share} share={share} />
            ))}
            <LinearGradient
              colors={[`${surface}B3`, `${surface}F2`]}
              end={{ x: 1, y: 1 }}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </View>
      ))}
      <Button
        testID="stats-upgrade"
        icon="lock"
        label={t('stats.advancedLocked')}
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });

export default VeiledStats;
