import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremiumLocked } from '../../contexts/PremiumContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { isReached, progressOf, solvedCount } from '../../games/campaign/levels.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { SPACE } from '../../theme/spacing.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconTile from '../IconTile.js';
import Label from '../Label.js';
import ListRow from '../ListRow.js';
import LevelTile from './LevelTile.js';

const tileOf = (isLocked, isComplete) => {
  if (isLocked) return { icon: 'lock', tone: 'muted' };
  return isComplete ? { icon: 'check', tone: 'done' } : { icon: 'flag-variant', tone: 'accent' };
};

const PackCard = ({ pack, isExpanded, onToggle }) => {
  const { index, techniqueId, levelPuzzleIds: refs } = pack;
  const navigation = useNavigation();
  const { t } = useLocale();
  const levels = useSaved('levels');
  const openBoard = useOpenBoard();
  const isForSale = useIsPremiumLocked(pack.levelPuzzleIds[0]);
  const isPackReached = isReached(levels, refs[0]);
  const solved = solvedCount(levels, refs);
  const showsLevels = isExpanded && !isForSale;

  const facts = [
    t('campaign.packLine', { pack: index, solved, total: refs.length }),
    isForSale ? t('premium.title') : !isPackReached && t('common.locked'),
  ].filter(Boolean);
  const chevron = showsLevels ? 'chevron-up' : 'chevron-down';

  return (
    <Card isFlush>
      <ListRow
        testID={`pack-${index}`}
        aria-expanded={isForSale ? undefined : isExpanded}
        variant="title"
        leading={<IconTile {...tileOf(isForSale || !isPackReached, solved === refs.length)} />}
        title={t(`techniques.${techniqueId}`)}
        line={facts.join(' · ')}
        trailing={<Icon name={isForSale ? 'chevron-right' : chevron} size={24} />}
        onPress={() => (isForSale ? navigation.navigate('Premium') : onToggle(index))}
      />
      {showsLevels && !isPackReached && (
        <Label variant="small" tone="muted" style={styles.inside}>
          {t('campaign.packLocked', { pack: index - 1 })}
        </Label>
      )}
      {showsLevels && (
        <View style={[styles.inside, styles.levels]}>
          {refs.map((ref, at) => (
            <LevelTile
              key={ref}
              level={at + 1}
              progress={progressOf(levels, ref)}
              isOpen={isReached(levels, ref)}
              onPress={() => openBoard(ref)}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  inside: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});

export default memo(PackCard);
