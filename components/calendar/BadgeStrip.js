import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { SPACE } from '../../theme/spacing.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

// Enough to overflow the widest column. Years of badges wait until the strip is scrolled.
const FIRST_BADGES = 8;

/** The last earned comes first. A badge leads to its month. */
const BadgeStrip = ({ onShow }) => {
  const { t, monthAndYear } = useLocale();
  const badges = useSaved('badges');
  const [isScrolled, setIsScrolled] = useState(false);

  if (!badges.length) {
    return (
      <Label variant="small" tone="muted">
        {t('calendar.noBadges')}
      </Label>
    );
  }

  return (
    <ScrollView
      testID="badge-strip"
      horizontal
      scrollEventThrottle={100}
      onScroll={() => setIsScrolled(true)}
      contentContainerStyle={styles.strip}
    >
      {badges
        .slice(isScrolled ? 0 : -FIRST_BADGES)
        .reverse()
        .map(({ month }) => (
          <Card key={month} isFlush>
            <Touchable testID={`badge-${month}`} onPress={() => onShow(month)} style={styles.badge}>
              <Icon name="medal" size={36} tone="streak" />
              <Label variant="small" tone="muted">
                {monthAndYear(month)}
              </Label>
            </Touchable>
          </Card>
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  badge: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.md },
});

export default BadgeStrip;
