import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremiumLocked } from '../../contexts/PremiumContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { isReached, solvedCount } from '../../games/campaign/levels.js';
import { SPACE } from '../../theme/spacing.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconTile from '../IconTile.js';
import Label from '../Label.js';
import LessonLink from '../LessonLink.js';
import ListRow from '../ListRow.js';
import LevelTile from './LevelTile.js';

const tileOf = (isLocked, isComplete) => {
  if (isLocked) return { icon: 'lock', tone: 'muted' };
  return isComplete ? { icon: 'check', tone: 'done' } : { icon: 'flag-variant', tone: 'accent' };
};

const PackCard = ({ pack, isOpen, onOpen }) => {
  const { index, techniqueId, levelPuzzleIds: refs } = pack;
  const navigation = useNavigation();
  const { t } = useLocale();
  const levels = useSaved('levels');
  const isForSale = useIsPremiumLocked(refs[0]);
  const isPackReached = isReached(levels, refs[0]);
  const solved = solvedCount(levels, refs);
  const showsLevels = isOpen && !isForSale;

  const facts = [
    t('campaign.packLine', { pack: index, solved, total: refs.length }),
    isForSale ? t('premium.title') : !isPackReached && t('common.locked'),
  ].filter(Boolean);
  const chevron = isForSale ? 'chevron-right' : 'chevron-down';

  return (
    <Card isFlush>
      <ListRow
        testID={`pack-${index}`}
        aria-expanded={isForSale ? undefined : isOpen}
        variant="title"
        leading={<IconTile {...tileOf(isForSale || !isPackReached, solved === refs.length)} />}
        title={t(`techniques.${techniqueId}`)}
        line={facts.join(' · ')}
        trailing={!showsLevels && <Icon name={chevron} size={24} />}
        onPress={() => (isForSale ? navigation.navigate('Premium') : onOpen(pack))}
      />
      {showsLevels && (
        <View style={styles.inside}>
          {!isPackReached && (
            <Label variant="small" tone="muted">
              {t('campaign.packLocked', { pack: index - 1 })}
            </Label>
          )}
          <View style={styles.levels}>
            {refs.map((levelRef) => (
              <LevelTile key={levelRef} levelRef={levelRef} />
            ))}
          </View>
          <LessonLink
            testID="pack-lesson"
            technique={techniqueId}
            label={t('lessons.open', { technique: t(`techniques.${techniqueId}`) })}
            isCentered
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  inside: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});

export default memo(PackCard);
