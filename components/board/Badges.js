import { memo } from 'react';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremium } from '../../contexts/PremiumContext.js';
import { mistakeLimitOf } from '../../games/modes.js';
import Row from '../Row.js';
import Badge from './Badge.js';
import TimePlayed from './TimePlayed.js';

const Badges = ({ mode, mistakes, hasFailed, technique, stopwatch, isRunning }) => {
  const { t } = useLocale();
  const limit = mistakeLimitOf(mode, useIsPremium());
  const isLimited = limit < Infinity;
  // A game begun with Premium can be past the limit, and then has one mistake left.
  const counted = hasFailed ? limit : Math.min(mistakes, limit - 1);

  return (
    <Row wraps>
      <Badge
        testID="board-mistakes"
        caption={t('board.mistakes')}
        label={isLimited ? `${counted}/${limit}` : '∞'}
        spoken={
          isLimited
            ? t('spoken.mistakesLimited', { mistakes: counted, limit })
            : t('spoken.mistakesUnlimited', { mistakes })
        }
      />
      <Badge
        isWide
        tint="sameDigit"
        caption={t('board.technique')}
        label={t(`techniques.${technique}`)}
      />
      <Badge
        testID="board-timer"
        caption={t('board.time')}
        label={<TimePlayed stopwatch={stopwatch} isRunning={isRunning} />}
      />
    </Row>
  );
};

export default memo(Badges);
