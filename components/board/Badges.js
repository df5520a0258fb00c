import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremium } from '../../contexts/PremiumContext.js';
import { freeMistakesLeft, mistakeLimitOf } from '../../games/modes.js';
import { clockText } from '../../utils/durations.js';
import Label from '../Label.js';
import Row from '../Row.js';
import Tag from '../Tag.js';
import Touchable from '../Touchable.js';

const Captioned = ({ caption, tone = 'muted', ...tag }) => (
  <>
    <Label variant="caption" tone={tone} isCentered>
      {caption}
    </Label>
    <Tag variant="value" {...tag} />
  </>
);

const Mistakes = ({ mode, mistakes, hasFailed }) => {
  const { t } = useLocale();
  const limit = mistakeLimitOf(mode, useIsPremium());
  const isLimited = limit < Infinity;
  const counted = isLimited && limit - (hasFailed ? 0 : freeMistakesLeft({ mode, mistakes }));
  const spoken = isLimited
    ? t('spoken.mistakesLimited', { mistakes: counted, limit })
    : t('spoken.mistakesUnlimited', { mistakes });

  return (
    <View accessible role="img" aria-label={spoken} style={styles.badge}>
      <Captioned
        testID="board-mistakes"
        caption={t('board.mistakes')}
        label={isLimited ? `${counted}/${limit}` : '∞'}
      />
    </View>
  );
};

/** Opens the technique's lesson, and says so while that is unseen. It takes no room from the grid. */
const Technique = ({ technique, isNew }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Touchable
      testID={isNew ? 'lesson-offer' : 'board-technique'}
      onPress={() => navigation.navigate('Lesson', { technique })}
      style={[styles.badge, styles.wide]}
    >
      <Captioned
        tint="sameDigit"
        tone={isNew ? 'streak' : 'muted'}
        caption={t(isNew ? 'board.lessonOffer' : 'board.technique')}
        label={`${t(`techniques.${technique}`)}\u00a0›`}
      />
    </Touchable>
  );
};

/** Bare text that owns its tick, so that a second passing renders nothing else. */
const TimePlayed = ({ stopwatch, isRunning }) => {
  const [elapsedMs, setElapsedMs] = useState(stopwatch.read);

  useEffect(() => {
    let timer;
    const tick = () => {
      const now = stopwatch.read();
      setElapsedMs(now);
      if (isRunning) timer = setTimeout(tick, 1000 - (now % 1000));
    };
    tick();
    return () => clearTimeout(timer);
  }, [stopwatch, isRunning]);

  return clockText(elapsedMs);
};

const Badges = ({ technique, isNewTechnique, stopwatch, isRunning, ...mistakes }) => {
  const { t } = useLocale();
  return (
    <Row wraps style={styles.row}>
      <Mistakes {...mistakes} />
      <Technique technique={technique} isNew={isNewTechnique} />
      <View accessible style={styles.badge}>
        <Captioned
          testID="board-timer"
          caption={t('board.time')}
          label={<TimePlayed stopwatch={stopwatch} isRunning={isRunning} />}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  badge: { flexGrow: 1, justifyContent: 'flex-end', minWidth: 64, maxWidth: '100%' },
  wide: { flexGrow: 2 },
});

export default memo(Badges);
