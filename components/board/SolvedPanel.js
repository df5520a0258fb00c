import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved, useSession } from '../../contexts/ProgressContext.js';
import { MODE_RULES } from '../../games/modes.js';
import { recordedOutcome } from '../../games/progress/endings.js';
import useDelay from '../../hooks/useDelay.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { clockText } from '../../utils/durations.js';
import Button from '../Button.js';
import Label from '../Label.js';
import { Result } from '../modals/ResultSheet.js';
import Row from '../Row.js';
import ContinueButton from './ContinueButton.js';
import { FLOURISH_MS } from './Flourish.js';

/** A date that was completed earlier opens with no outcome, so its record supplies one. */
const ResultAgain = ({ session, onClose }) => {
  const dailies = useSaved('dailies');
  const outcome = session.outcome ?? recordedOutcome({ dailies }, session.game.ref);
  return <Result session={{ ...session, outcome }} onClose={onClose} />;
};

/** Under a finished grid, in the pad's place. */
const SolvedPanel = ({ game }) => {
  const { t } = useLocale();
  const session = useSession();
  const openBoard = useOpenBoard();
  const [isResultShown, setIsResultShown] = useState(false);
  // The result sheet is about to come up by itself, and must not be opened twice or skipped.
  const hasButtons = useDelay(FLOURISH_MS) || !session.outcome;

  return (
    <>
      <Label testID="board-solved" variant="title" tone="done" isCentered>
        {t('daily.solved', { time: clockText(game.elapsedMs) })}
      </Label>
      {hasButtons && (
        <>
          <ContinueButton testID="solved-continue" game={game} />
          <Row wraps>
            <Button
              testID="board-result"
              isCompact
              label={t('result.show')}
              onPress={() => setIsResultShown(true)}
              style={styles.button}
            />
            {MODE_RULES[game.mode].canReplay && (
              <Button
                testID="board-replay"
                isCompact
                label={t('board.playAgain')}
                onPress={() => openBoard(game.ref, { isReplay: true })}
                style={styles.button}
              />
            )}
          </Row>
        </>
      )}
      {isResultShown && <ResultAgain session={session} onClose={() => setIsResultShown(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default SolvedPanel;
