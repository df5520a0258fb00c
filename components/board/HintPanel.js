import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import useHintPage from '../../hooks/useHintPage.js';
import { announce } from '../../services/announcer';
import { SPACE } from '../../theme/spacing.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Label from '../Label.js';
import Row from '../Row.js';

/** Takes the pad's place and no more, so the grid never moves and neither does the Next button. */
const HintPanel = ({ play, isTight }) => {
  const page = useHintPage();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const say = ({ key, values }) => t(key, values);
  const title = say(page.title);
  const text = page.sentences.map(say).join(' ');

  useEffect(() => announce(`${title}. ${text}`), [title, text]);

  const words = (
    <>
      <Row wraps style={styles.heading}>
        <Label variant={isTight ? 'value' : 'title'} role="heading">
          {title}
        </Label>
        <Label variant="caption" tone="muted">
          {say(page.caption)}
        </Label>
      </Row>
      <Label testID="hint-text" variant={isTight ? 'small' : 'body'}>
        {text}
      </Label>
    </>
  );
  const button = { isCompact: true, style: styles.button };

  return (
    <Card
      testID="hint-panel"
      style={[styles.panel, isTight && styles.tight, !isLargeText && styles.fitted]}
    >
      {isLargeText ? (
        <View>{words}</View>
      ) : (
        <View style={styles.window}>
          <ScrollView key={text} testID="hint-words" tabIndex={0} style={StyleSheet.absoluteFill}>
            {words}
          </ScrollView>
        </View>
      )}
      <Row wraps>
        <Button
          testID="hint-close"
          label={t('common.close')}
          onPress={() => play.closeHint()}
          {...button}
        />
        {page.technique && (
          <Button
            testID="hint-lesson"
            label={t('hint.lesson')}
            onPress={() => navigation.navigate('Lesson', { technique: page.technique })}
            {...button}
          />
        )}
        <Button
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
  panel: { gap: SPACE.sm, padding: SPACE.md },
  tight: { gap: SPACE.xs, padding: SPACE.sm, paddingVertical: SPACE.xs },
  fitted: { flexGrow: 1, maxHeight: 260 },
  window: { flexGrow: 1, minHeight: 72 },
  heading: { justifyContent: 'space-between', rowGap: 0, marginBottom: 2 },
  button: { flexGrow: 1, minWidth: 84 },
});

export default HintPanel;
