import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { hintPage } from '../../games/lessons/hintPage.js';
import { digitsLeft } from '../../games/sudoku/board.js';
import useMoveFeedback from '../../hooks/useMoveFeedback.js';
import usePlay from '../../hooks/usePlay.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import { SPACE } from '../../theme/spacing.js';
import FailureSheet from '../modals/FailureSheet.js';
import GiveUpSheet from '../modals/GiveUpSheet.js';
import ResultSheet from '../modals/ResultSheet.js';
import Page from '../Page.js';
import Badges from './Badges.js';
import BoardTitle from './BoardTitle.js';
import Controls from './Controls.js';
import HintPanel from './HintPanel.js';
import { boardLayout } from './layout.js';
import PausedCover from './PausedCover.js';
import Playfield from './Playfield.js';
import SolvedPanel from './SolvedPanel.js';

const Board = ({ session }) => {
  const { game, puzzle, hint, isPaused } = session;
  const { width, height } = useSafeWindow();
  const { isLargeText } = useTheme();
  const layout = useMemo(
    () => boardLayout({ width, height, isLargeText }),
    [width, height, isLargeText],
  );

  const [isGivingUp, setIsGivingUp] = useState(false);
  const askToGiveUp = useCallback(() => setIsGivingUp(true), []);
  const { play, stopwatch, isRunning } = usePlay(session, isGivingUp);
  useMoveFeedback(session.event);

  const page = useMemo(() => hint && hintPage(hint, game.cells), [hint, game.cells]);
  const left = useMemo(() => digitsLeft(game.cells, puzzle), [game.cells, puzzle]);
  const isActive = game.state === 'active';

  const title = (
    <BoardTitle
      mode={game.mode}
      boardRef={game.ref}
      isActive={isActive}
      isPaused={isPaused}
      setPaused={play.setPaused}
    />
  );

  const panel = () => {
    if (game.state === 'solved') return <SolvedPanel game={game} />;
    if (page && !isPaused) return <HintPanel page={page} play={play} isTight={layout.isFolded} />;
    return (
      <Controls
        play={play}
        layout={layout}
        left={left}
        isDisabled={isPaused}
        isNoting={session.isNoting}
        canUndo={game.history.length > 0}
        canRedo={game.undone.length > 0}
        onGiveUp={game.mode === 'endless' ? askToGiveUp : undefined}
      />
    );
  };

  // Large text needs the title's room, so there it scrolls away with the rest.
  return (
    <Page header={!isLargeText && title} style={styles.page}>
      {isLargeText && title}
      <View style={[styles.column, { width: layout.columnWidth }]}>
        <Badges
          mode={game.mode}
          mistakes={game.mistakes}
          hasFailed={game.state === 'failed'}
          technique={puzzle.hardestTechnique}
          stopwatch={stopwatch}
          isRunning={isRunning}
        />
        {isPaused && <PausedCover size={layout.gridSize} setPaused={play.setPaused} />}
        <Playfield
          session={session}
          layout={layout}
          figure={page?.figure}
          onSelect={play.selectCell}
        />
        {panel()}
      </View>
      {session.outcome && <ResultSheet session={session} />}
      {game.state === 'failed' && <FailureSheet boardRef={game.ref} />}
      {isGivingUp && <GiveUpSheet boardRef={game.ref} onClose={() => setIsGivingUp(false)} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  page: { padding: 0, paddingTop: 0, paddingBottom: SPACE.xs, gap: 0 },
  column: { flexGrow: 1, alignSelf: 'center', gap: SPACE.sm },
});

export default Board;
