import { FlatList, StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { SPACE } from '../../theme/spacing.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

/** The last earned comes first. A badge leads to its month. */
const BadgeStrip = ({ onShow }) => {
  const { t, monthAndYear } = useLocale();
  const months = useSaved('badges')
    .map(({ month }) => month)
    .reverse();

  if (!months.length) {
    return (
      <Label variant="small" tone="muted">
        {t('calendar.noBadges')}
      </Label>
    );
  }

  const renderBadge = ({ item: month }) => (
    <Card isFlush>
      <Touchable testID={`badge-${month}`} onPress={() => onShow(month)} style={styles.badge}>
        <Icon name="medal" size={36} tone="streak" />
        <Label variant="small" tone="muted">
          {monthAndYear(month)}
        </Label>
      </Touchable>
    </Card>
  );

  return (
    <FlatList
      testID="badge-strip"
      horizontal
      data={months}
      keyExtractor={(month) => month}
      renderItem={renderBadge}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={styles.strip}
    />
  );
};

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  badge: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.md },
});

export default BadgeStrip;
