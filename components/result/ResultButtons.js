import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { recordOf } from '../../games/daily/records.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { shareText } from '../../services/shareText';
import { SPACE } from '../../theme/spacing.js';
import { clockText } from '../../utils/durations.js';
import ContinueButton from '../board/ContinueButton.js';
import Button from '../Button.js';
import Label from '../Label.js';
import { MODE_VIEWS } from '../modeViews.js';
import Row from '../Row.js';

/** It names no digit or cell, so it spoils nothing. */
const shareLine = ({ game, puzzle, outcome }, { t, dayAndMonth }) =>
  [
    t('appName'),
    dayAndMonth(game.ref, { withYear: true }),
    t(`techniques.${puzzle.hardestTechnique}`),
    clockText(outcome.timeMs),
    outcome.hintsUsed && t('result.hintCount', { count: outcome.hintsUsed }),
    outcome.streak && t('result.shareStreak', { count: outcome.streak }),
  ]
    .filter(Boolean)
    .join(' · ');

/** Share and the way on. After an earlier date, today's board leads if it is still to solve. */
const ResultButtons = ({ session, hasContinue }) => {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const dailies = useSaved('dailies');
  const openBoard = useOpenBoard();
  const [notice, setNotice] = useState(null);
  useAnnouncement(notice);

  const { game, outcome } = session;
  const canShare = MODE_VIEWS[game.mode].canShare && outcome.verdict !== 'replay';
  const offersToday = ['late', 'archive'].includes(outcome.verdict) && !recordOf(dailies, today);

  const share = () => {
    const line = shareLine(session, locale);
    shareText(line).then(
      ({ isCopied }) => setNotice(isCopied ? t('result.copied') : null),
      () => setNotice(`${t('result.notShared')}\n${line}`),
    );
  };

  return (
    <View style={styles.all}>
      {notice && (
        <Label testID="share-status" selectable variant="value" tone="accent" isCentered>
          {notice}
        </Label>
      )}
      {offersToday && (
        <Button
          testID="result-today"
          isPrimary
          icon="play"
          label={t('result.playToday')}
          onPress={() => openBoard(today)}
        />
      )}
      <Row wraps>
        {canShare && (
          <Button
            testID="result-share"
            icon="share-variant"
            label={t('result.share')}
            onPress={share}
            style={styles.button}
          />
        )}
        {hasContinue && (
          <ContinueButton
            testID="result-continue"
            game={game}
            isPrimary={!offersToday}
            style={styles.button}
          />
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({ all: { gap: SPACE.sm }, button: { flexGrow: 1 } });

export default ResultButtons;
