import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Directed from '../components/Directed.js';
import Figure from '../components/figure/Figure.js';
import IconButton from '../components/IconButton.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import Row from '../components/Row.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useActions } from '../contexts/ProgressContext.js';
import { RULES_LESSON, lessonOf } from '../games/lessons/cards.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import useSafeWindow from '../hooks/useSafeWindow.js';
import useSwipe from '../hooks/useSwipe.js';
import { SPACE } from '../theme/spacing.js';

const FIGURE_SIZE = { min: 240, max: 480 };

// What the page and the card take around the figure, a long caption included.
const SURROUND = { width: 4 * SPACE.md + 2, height: 310 };

const figureSize = ({ width, height }) =>
  Math.min(
    FIGURE_SIZE.max,
    width - SURROUND.width,
    Math.max(FIGURE_SIZE.min, height - SURROUND.height),
  );

const LessonScreen = ({ navigation, route }) => {
  const { technique } = route.params;
  const { t, direction } = useLocale();
  const { markLessonSeen } = useActions();
  const size = figureSize(useSafeWindow());
  const { puzzle, cards } = useMemo(() => lessonOf(technique), [technique]);
  const [shown, setShown] = useState(0);
  const last = cards.length - 1;

  const turn = useCallback(
    (by) => setShown((card) => Math.min(last, Math.max(0, card + by))),
    [last],
  );
  const { drag, panHandlers } = useSwipe(
    useCallback((toward) => turn(direction === 'rtl' ? toward : -toward), [turn, direction]),
  );

  const { caption, figure } = cards[shown];
  const text = t(caption.key, caption.values);
  useAnnouncement(text);

  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [shown]);

  // Backing out early leaves the lesson unseen, so that it is offered again.
  useEffect(() => {
    if (shown === last) markLessonSeen({ technique });
  }, [shown, last, markLessonSeen, technique]);

  const finish = () => {
    markLessonSeen({ technique });
    navigation.goBack();
  };

  const footer = (
    <Row wraps style={styles.footer}>
      <IconButton
        testID="lesson-previous"
        icon="chevron-left"
        label={t('common.previous')}
        disabled={shown === 0}
        onPress={() => turn(-1)}
      />
      <Button
        testID="lesson-done"
        isPrimary={shown === last}
        isCompact
        label={t('common.done')}
        onPress={finish}
        style={styles.done}
      />
      {shown < last && (
        <Button
          testID="lesson-next"
          isPrimary
          isCompact
          label={t('common.next')}
          onPress={() => turn(1)}
          style={styles.next}
        />
      )}
    </Row>
  );

  return (
    <View testID="lesson-page" {...panHandlers} style={[styles.fill, styles.swiped]}>
      <Page
        scrollRef={scrollRef}
        style={styles.swiped}
        header={
          <TitleBar
            title={t(technique === RULES_LESSON ? 'lessons.rulesTitle' : `techniques.${technique}`)}
          />
        }
        footer={footer}
        isText
      >
        <Animated.View testID="lesson-card" style={{ transform: [{ translateX: drag }] }}>
          <Card style={styles.card}>
            <Directed isLeftToRight style={styles.figure}>
              <Figure figure={figure} puzzle={puzzle} size={size} />
            </Directed>
            <Label testID="lesson-position" variant="caption" tone="muted">
              {t('lessons.card', { card: shown + 1, total: cards.length })}
            </Label>
            <Label testID="lesson-caption">{text}</Label>
          </Card>
        </Animated.View>
      </Page>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a browser, a sideways drag would otherwise select text or pan the page.
  swiped: { userSelect: 'none', touchAction: 'pan-y' },
  card: { padding: SPACE.md, gap: SPACE.sm },
  figure: { alignSelf: 'center' },
  footer: { padding: SPACE.md, paddingTop: SPACE.xs },
  done: { flexGrow: 1 },
  next: { flexGrow: 4 },
});

export default LessonScreen;
