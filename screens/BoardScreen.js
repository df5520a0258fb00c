import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import BoardPage from '../components/board/BoardPage.js';
import FailureSheet from '../components/modals/FailureSheet.js';
import GiveUpSheet from '../components/modals/GiveUpSheet.js';
import LapseSheet, { useIsLapseUntold } from '../components/modals/LapseSheet.js';
import ResultSheet from '../components/modals/ResultSheet.js';
import { MODE_VIEWS } from '../components/modeViews.js';
import Page from '../components/Page.js';
import { useToday } from '../contexts/ClockContext.js';
import { useSaved, useSession } from '../contexts/ProgressContext.js';
import { isAheadOf } from '../games/modes.js';
import useMoveFeedback from '../hooks/useMoveFeedback.js';
import usePlay from '../hooks/usePlay.js';

/** Runs one game, and raises its lesson and its sheets. */
const Board = ({ session }) => {
  const { game, puzzle, event } = session;
  const navigation = useNavigation();
  const [isGivingUp, setIsGivingUp] = useState(false);
  const askToGiveUp = useCallback(() => setIsGivingUp(true), []);
  const isLapseUntold = useIsLapseUntold(game);
  const { play, stopwatch, isRunning } = usePlay(session, isGivingUp || isLapseUntold);
  useMoveFeedback(event);

  const technique = puzzle.hardestTechnique;
  const isNewTechnique = !useSaved('settings').seenLessons.includes(technique);
  const opensLesson = isNewTechnique && MODE_VIEWS[game.mode].opensLesson;
  useEffect(() => {
    if (!opensLesson) return undefined;
    // A moment later, or a browser would give the Board and its lesson one entry in its history.
    const timer = setTimeout(() => navigation.navigate('Lesson', { technique }));
    return () => clearTimeout(timer);
  }, [navigation, opensLesson, technique]);

  return (
    <>
      <BoardPage
        mode={game.mode}
        boardRef={game.ref}
        state={game.state}
        mistakes={game.mistakes}
        mistakeId={event?.kind === 'mistake' && event.serial}
        technique={technique}
        isNewTechnique={isNewTechnique}
        isPaused={session.isPaused}
        isRunning={isRunning}
        stopwatch={stopwatch}
        play={play}
        onGiveUp={askToGiveUp}
      />
      {session.outcome && <ResultSheet session={session} />}
      {game.state === 'failed' && <FailureSheet boardRef={game.ref} />}
      {isLapseUntold && <LapseSheet game={game} />}
      {isGivingUp && <GiveUpSheet boardRef={game.ref} onClose={() => setIsGivingUp(false)} />}
    </>
  );
};

/** Shows the open session, in any mode, and leaves when there is none. */
const BoardScreen = ({ navigation }) => {
  const session = useSession();
  const today = useToday();
  const isFocused = useIsFocused();
  const isOpen = session !== null && !isAheadOf(session.game, today);

  useEffect(() => {
    if (isFocused && !isOpen) navigation.goBack();
  }, [navigation, isFocused, isOpen]);

  return isOpen ? <Board key={session.game.id} session={session} /> : <Page />;
};

export default BoardScreen;
