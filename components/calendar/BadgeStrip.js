import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useToday } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { badgesInOrder } from '../../games/daily/badges.js';
import { SPACE } from '../../theme/spacing.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Tag from '../Tag.js';
import Touchable from '../Touchable.js';

// Enough to overflow the widest column. Years of badges wait until the strip is scrolled.
const FIRST_BADGES = 8;

/** A badge leads to its month. */
const BadgeStrip = ({ badges, onShow }) => {
  const { t, monthAndYear } = useLocale();
  const today = useToday();
  const dailies = useSaved('dailies');
  const [isScrolled, setIsScrolled] = useState(false);
  const ordered = useMemo(
    () => badgesInOrder({ badges, dailies }, today),
    [badges, dailies, today],
  );

  return (
    <ScrollView
      testID="badge-strip"
      horizontal
      scrollEventThrottle={100}
      onScroll={() => setIsScrolled(true)}
      contentContainerStyle={styles.strip}
    >
      {(isScrolled ? ordered : ordered.slice(0, FIRST_BADGES)).map(({ month, isNew }) => (
        <Card key={month} isFlush>
          <Touchable testID={`badge-${month}`} onPress={() => onShow(month)} style={styles.badge}>
            <Icon name="medal" size={26} tone="streak" />
            <Label variant="value">{monthAndYear(month)}</Label>
            {isNew && <Tag label={t('calendar.newBadge')} tint="sameDigit" />}
          </Touchable>
        </Card>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
});

export default BadgeStrip;
