import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { patternsShown } from '../../games/sudoku/hintReading.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useHintPage from '../../hooks/useHintPage.js';
import { takeLostFocus } from '../../services/keyboard';
import { SPACE } from '../../theme/spacing.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import Row from '../Row.js';
import Touchable from '../Touchable.js';

// The panel's height from which its words, and then its spacing too, are full size.
const FULL_TEXT_HEIGHT = 200;
const ROOMY_HEIGHT = 260;
const ARROW_SIZE = 22;

/** A technique's name opens its lesson. */
const Title = ({ title, technique, variant }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  if (!technique) return <Label variant={variant}>{title}</Label>;

  return (
    <Touchable
      testID="hint-lesson"
      aria-label={`${title}, ${t('hint.lesson')}`}
      onPress={() => navigation.navigate('Lesson', { technique })}
      style={styles.lesson}
    >
      <Label variant={variant}>{title}</Label>
      <Icon name="school-outline" size={18} tone="accent" />
    </Touchable>
  );
};

/** Shows as many whole lines as fit, and an arrow for as long as there are more below. */
const ScrollingWords = ({ lineHeight, children }) => {
  const { t } = useLocale();
  const scroller = useRef(null);
  const [room, setRoom] = useState(null);
  const [needed, setNeeded] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  const height = room ? room - (room % lineHeight) : needed;

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <ScrollView
        ref={scroller}
        testID="hint-words"
        tabIndex={0}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_, contentHeight) => setNeeded(contentHeight)}
        style={[StyleSheet.absoluteFill, room && { height }]}
        contentContainerStyle={needed > height + 1 && styles.besideArrow}
      >
        {children}
      </ScrollView>
      {needed > scrolled + height + 1 && (
        <Touchable
          testID="hint-more"
          aria-label={t('hint.more')}
          onPress={() => scroller.current.scrollTo({ y: scrolled + height - lineHeight })}
          style={styles.arrow}
        >
          <Icon name="arrow-down-circle" size={ARROW_SIZE} tone="accent" />
        </Touchable>
      )}
    </View>
  );
};

/** Takes the pad's place and no more, so the grid never moves and neither does the Next button. */
const HintPanel = ({ hint, play, height }) => {
  const page = useHintPage();
  const { t } = useLocale();
  const { isLargeText, text } = useTheme();
  const say = ({ key, values }) => t(key, values);
  const title = say(page.title);
  const sentences = page.sentences.map(say).join(' ');
  useAnnouncement(`${title}. ${sentences}`);

  const isTight = height < ROOMY_HEIGHT;
  const variant = height < FULL_TEXT_HEIGHT ? 'small' : 'body';
  const words = (
    <Label testID="hint-text" variant={variant}>
      {sentences}
    </Label>
  );
  const button = { isCompact: true, style: isLargeText ? styles.wrapping : styles.sharing };

  return (
    <Card
      testID="hint-panel"
      style={[isTight ? styles.tight : styles.roomy, !isLargeText && { height }]}
    >
      <Row wraps style={styles.heading}>
        <Title title={title} technique={page.technique} variant={isTight ? 'value' : 'title'} />
        <Label variant="caption" tone="muted">
          {say(page.caption)}
        </Label>
      </Row>
      {isLargeText ? (
        words
      ) : (
        <ScrollingWords key={sentences} lineHeight={text[variant].lineHeight}>
          {words}
        </ScrollingWords>
      )}
      <Row wraps={isLargeText} style={isTight && styles.close}>
        <IconButton
          testID="hint-close"
          icon="close"
          label={t('common.close')}
          onPress={() => play.dismiss()}
        />
        {hint.page > 0 && (
          <IconButton
            testID="hint-back"
            icon="chevron-left"
            label={t('common.previous')}
            onPress={() => play.turnHintBack()}
          />
        )}
        {patternsShown(hint).length > 0 && (
          <Button
            testID="hint-keep"
            label={t('hint.keep')}
            onPress={() => play.keepHint()}
            {...button}
          />
        )}
        <Button
          ref={takeLostFocus}
          testID="hint-next"
          isPrimary
          label={say(page.next)}
          onPress={() => play.advanceHint()}
          {...button}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  roomy: { gap: SPACE.sm, padding: SPACE.md },
  tight: { gap: SPACE.xs, padding: SPACE.sm, paddingVertical: SPACE.xs },
  heading: { justifyContent: 'space-between', rowGap: 0, zIndex: 1 },
  // A thumb's target that takes only a line's room.
  lesson: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    marginVertical: -SPACE.md,
  },
  room: { flex: 1 },
  besideArrow: { paddingEnd: ARROW_SIZE },
  arrow: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  close: { gap: SPACE.xs },
  sharing: { flexGrow: 1, flexShrink: 1, paddingVertical: 0, paddingHorizontal: SPACE.xs },
  wrapping: { flexGrow: 1 },
});

export default HintPanel;
