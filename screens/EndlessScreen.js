import { useState } from 'react';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Label from '../components/Label.js';
import LessonLink from '../components/LessonLink.js';
import Sheet from '../components/modals/Sheet.js';
import Page from '../components/Page.js';
import Scoreboard from '../components/Scoreboard.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useIsPremium } from '../contexts/PremiumContext.js';
import { useActions, useSaved } from '../contexts/ProgressContext.js';
import { stagePuzzle, stageRef, startRun } from '../games/endless/stages.js';
import { isPremiumLocked } from '../games/modes.js';
import useOpenBoard from '../hooks/useOpenBoard.js';

const EndRunSheet = ({ onClose }) => {
  const { t } = useLocale();
  const { endRun } = useActions();

  const end = () => {
    onClose();
    endRun();
  };

  return (
    <Sheet testID="end-run-sheet" title={t('endless.endTitle')} onClose={onClose}>
      <Label tone="muted">{t('endless.endBody')}</Label>
      <Button testID="give-up-end" isDanger label={t('endless.end')} onPress={end} />
      <Button testID="give-up-cancel" isPrimary label={t('endless.keepRun')} onPress={onClose} />
    </Sheet>
  );
};

const EndlessScreen = () => {
  const { t } = useLocale();
  const endless = useSaved('endless');
  const actions = useActions();
  const openBoard = useOpenBoard();
  const isPremium = useIsPremium();
  const [isEnding, setIsEnding] = useState(false);

  // The run as it is, or as Start would begin it.
  const run = startRun(endless);
  const ref = stageRef(run.currentDepth);
  const { hardestTechnique, rating } = stagePuzzle(run.currentDepth, run);

  const play = () => {
    actions.startRun();
    openBoard(ref);
  };

  const scores = [
    { testID: 'endless-depth', value: run.currentDepth, label: t('endless.currentDepth') },
    {
      testID: 'endless-best',
      value: endless.bestDepth,
      label: t('endless.bestDepth'),
      tone: 'violet',
    },
  ];

  return (
    <Page header={<TitleBar title={t('modes.endless')} />}>
      <Card>
        <Scoreboard items={scores} />
        <LessonLink
          testID="endless-lesson"
          technique={hardestTechnique}
          label={t('common.grade', { technique: t(`techniques.${hardestTechnique}`), rating })}
          isCentered
        />
        <Button
          testID="endless-play"
          isPrimary
          icon={isPremiumLocked(ref, isPremium) ? 'lock' : 'play'}
          label={t(endless.runActive ? 'common.continue' : 'endless.start')}
          onPress={play}
        />
        {endless.runActive && (
          <Button
            testID="endless-end"
            isDanger
            label={t('endless.end')}
            onPress={() => setIsEnding(true)}
          />
        )}
      </Card>
      <Label tone="muted">{t('endless.intro')}</Label>
      {!isPremium && <Label tone="muted">{t('endless.freeLimit')}</Label>}
      {isEnding && <EndRunSheet onClose={() => setIsEnding(false)} />}
    </Page>
  );
};

export default EndlessScreen;
