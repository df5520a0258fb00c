import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { isBoss, isReached, progressOf } from '../../games/campaign/levels.js';
import { parseLevelRef } from '../../games/campaign/packs.js';
import { isInPlay } from '../../games/progress/unfinishedGames.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/spacing.js';
import { clockText } from '../../utils/durations.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Row from '../Row.js';
import TapArea from '../TapArea';

const LevelTile = ({ levelRef }) => {
  const styles = useStyles();
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const openBoard = useOpenBoard();
  const levels = useSaved('levels');
  const games = useSaved('games');

  const { level } = parseLevelRef(levelRef);
  const { solved, bestTimeMs, attempts } = progressOf(levels, levelRef);
  const isOpen = isReached(levels, levelRef);
  const isHalfPlayed = isInPlay({ games }, levelRef);
  const isNext = isOpen && !solved;
  const plainTone = isOpen ? 'ink' : 'muted';

  const facts = [
    isBoss(levelRef) && t('campaign.boss'),
    isHalfPlayed && t('calendar.status.inProgress'),
    bestTimeMs !== null && clockText(bestTimeMs),
    attempts > 0 && t('campaign.attempts', { count: attempts }),
  ].filter(Boolean);
  const spoken = [
    t('campaign.level', { level }),
    solved && t('campaign.solved'),
    !isOpen && t('common.locked'),
    ...facts,
  ].filter(Boolean);

  // Not a Touchable, which would dim a locked level until it could not be read.
  return (
    <TapArea
      dims
      role="button"
      testID={`level-${level}`}
      aria-label={spoken.join(', ')}
      disabled={!isOpen}
      onPress={() => openBoard(levelRef)}
      style={[
        styles.tile,
        isLargeText && styles.wide,
        isNext && styles.next,
        !isOpen && styles.locked,
      ]}
    >
      <Row style={styles.top}>
        <Label variant="strong" tone={isNext ? 'onFill' : plainTone}>
          {level}
        </Label>
        {solved && <Icon name="check" size={18} tone="done" />}
        {isHalfPlayed && (
          <Icon name="circle-half-full" size={18} tone={isNext ? 'onFill' : 'accent'} />
        )}
        {isNext && !isHalfPlayed && <Icon name="play" size={18} tone="onFill" />}
        {!isOpen && <Icon name="lock" size={16} tone="muted" />}
      </Row>
      {facts.map((fact) => (
        <Label key={fact} variant="tiny" tone={isNext ? 'onFill' : 'muted'} isCentered>
          {fact}
        </Label>
      ))}
    </TapArea>
  );
};

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    userSelect: 'none',
  },
  wide: { flexBasis: '45%' },
  next: { backgroundColor: colors.accent, borderColor: colors.accent },
  locked: { borderStyle: 'dashed' },
  top: { gap: SPACE.xs },
}));

export default LevelTile;
