import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { neededSteps } from '../../engine/walkthrough.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useDelay from '../../hooks/useDelay.js';
import ContinueButton from '../board/ContinueButton.js';
import { FLOURISH_MS } from '../board/Flourish.js';
import Button from '../Button.js';
import KeyStep from '../figure/KeyStep.js';
import Awards from '../result/Awards.js';
import Footnotes from '../result/Footnotes.js';
import Headline from '../result/Headline.js';
import ResultButtons from '../result/ResultButtons.js';
import StepList from '../result/StepList.js';
import Verdict from '../result/Verdict.js';
import Row from '../Row.js';
import Sheet from './Sheet.js';

const StepButtons = ({ technique, onBack }) => {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <Row wraps>
      <Button
        testID="result-lesson"
        icon="school"
        label={t('hint.lesson')}
        onPress={() => navigation.navigate('Lesson', { technique })}
        style={styles.button}
      />
      <Button
        testID="result-back"
        isPrimary
        label={t('common.back')}
        onPress={onBack}
        style={styles.button}
      />
    </Row>
  );
};

/**
 * A solve's result. `isFresh` animates the streak. A step takes the result's place in the same
 * Sheet, because iOS will not present one Modal over another.
 */
export const Result = ({ session, isFresh, onClose }) => {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const { game, puzzle, outcome } = session;
  const steps = useMemo(() => neededSteps(puzzle), [puzzle]);
  const [step, setStep] = useState(null);
  const [hasShownStep, setHasShownStep] = useState(false);
  const stepName = step && t(`techniques.${step.technique}`);
  useAnnouncement(stepName);

  if (step) {
    const goBack = () => {
      setStep(null);
      setHasShownStep(true);
    };
    return (
      <Sheet
        testID="result-sheet"
        title={stepName}
        onClose={goBack}
        footer={<StepButtons technique={step.technique} onBack={goBack} />}
      >
        <KeyStep puzzle={puzzle} step={step} />
      </Sheet>
    );
  }

  // Large buttons would fill the sheet, so there all but the way on scroll with the rest.
  const footer = isLargeText ? (
    <ContinueButton testID="result-continue" game={game} />
  ) : (
    <ResultButtons session={session} hasContinue />
  );

  return (
    <Sheet
      testID="result-sheet"
      title={t(outcome.verdict === 'replay' ? 'result.replayTitle' : 'result.title')}
      onClose={onClose}
      footer={footer}
    >
      <Verdict session={session} />
      <Headline session={session} isFresh={isFresh && !hasShownStep} />
      <Awards session={session} />
      {isLargeText && <ResultButtons session={session} />}
      <StepList steps={steps} onShow={setStep} />
      <Footnotes session={session} />
    </Sheet>
  );
};

/** Comes up once the board's flourish has played. Closing it leaves the solved grid in view. */
const ResultSheet = ({ session }) => {
  const [isClosed, setIsClosed] = useState(false);
  if (!useDelay(FLOURISH_MS) || isClosed) return null;
  return <Result session={session} isFresh onClose={() => setIsClosed(true)} />;
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default ResultSheet;
