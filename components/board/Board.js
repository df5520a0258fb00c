import { useCallback, useState } from 'react';
import useMoveFeedback from '../../hooks/useMoveFeedback.js';
import usePlay from '../../hooks/usePlay.js';
import FailureSheet from '../modals/FailureSheet.js';
import GiveUpSheet from '../modals/GiveUpSheet.js';
import ResultSheet from '../modals/ResultSheet.js';
import BoardPage from './BoardPage.js';

/** Runs one game, and raises its sheets. */
const Board = ({ session }) => {
  const { game, puzzle, event } = session;
  const [isGivingUp, setIsGivingUp] = useState(false);
  const askToGiveUp = useCallback(() => setIsGivingUp(true), []);
  const { play, stopwatch, isRunning } = usePlay(session, isGivingUp);
  useMoveFeedback(event);

  return (
    <>
      <BoardPage
        mode={game.mode}
        boardRef={game.ref}
        state={game.state}
        mistakes={game.mistakes}
        mistakeId={event?.kind === 'mistake' && event.serial}
        technique={puzzle.hardestTechnique}
        isPaused={session.isPaused}
        isRunning={isRunning}
        stopwatch={stopwatch}
        play={play}
        onGiveUp={askToGiveUp}
      />
      {session.outcome && <ResultSheet session={session} />}
      {game.state === 'failed' && <FailureSheet boardRef={game.ref} />}
      {isGivingUp && <GiveUpSheet boardRef={game.ref} onClose={() => setIsGivingUp(false)} />}
    </>
  );
};

export default Board;
