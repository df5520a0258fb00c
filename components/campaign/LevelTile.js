import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { LEVELS_PER_PACK } from '../../games/campaign/packs.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import { RADIUS, SPACE } from '../../theme/spacing.js';
import { clockText } from '../../utils/durations.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Row from '../Row.js';
import Touchable from '../Touchable.js';

const LevelTile = ({ level, progress, isOpen, onPress }) => {
  const styles = useStyles();
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const { solved, bestTimeMs, attempts } = progress;
  const isNext = isOpen && !solved;

  const facts = [
    level === LEVELS_PER_PACK && t('campaign.boss'),
    bestTimeMs !== null && clockText(bestTimeMs),
    attempts > 0 && t('campaign.attempts', { count: attempts }),
  ].filter(Boolean);
  const spoken = [
    t('campaign.level', { level }),
    solved && t('campaign.solved'),
    !isOpen && t('common.locked'),
    ...facts,
  ].filter(Boolean);

  return (
    <Touchable
      testID={`level-${level}`}
      aria-label={spoken.join(', ')}
      disabled={!isOpen}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wide, isNext && styles.next]}
    >
      <Row style={styles.top}>
        <Label variant="strong" tone={isNext ? 'onFill' : 'ink'}>
          {level}
        </Label>
        {solved && <Icon name="check" size={18} tone="done" />}
        {isNext && <Icon name="play" size={18} tone="onFill" />}
        {!isOpen && <Icon name="lock" size={16} />}
      </Row>
      {facts.map((fact) => (
        <Label key={fact} variant="tiny" tone={isNext ? 'onFill' : 'muted'} isCentered>
          {fact}
        </Label>
      ))}
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
  },
  wide: { flexBasis: '45%' },
  next: { backgroundColor: colors.accent, borderColor: colors.accent },
  top: { gap: SPACE.xs },
}));

export default LevelTile;
