import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import { SPACE } from '../../theme/spacing.js';
import Page from '../Page.js';
import Badges from './Badges.js';
import BoardTitle from './BoardTitle.js';
import { boardLayout } from './layout.js';
import Panel from './Panel.js';
import PausedCover from './PausedCover.js';
import Playfield from './Playfield.js';

/** Takes only what an ordinary tap leaves alone. The parts that a tap changes read the session. */
const BoardPage = ({ mode, boardRef, state, mistakeId, isPaused, play, onGiveUp, ...badges }) => {
  const { width, height } = useSafeWindow();
  const { isLargeText } = useTheme();
  const layout = useMemo(
    () => boardLayout({ width, height, isLargeText }),
    [width, height, isLargeText],
  );

  const title = (
    <BoardTitle
      mode={mode}
      boardRef={boardRef}
      isActive={state === 'active'}
      isPaused={isPaused}
      setPaused={play.setPaused}
    />
  );

  // Large text needs the title's room, so there it scrolls away with the rest.
  return (
    <Page header={!isLargeText && title} style={styles.page}>
      {isLargeText && title}
      <View style={[styles.column, { width: layout.columnWidth }]}>
        <Badges mode={mode} hasFailed={state === 'failed'} {...badges} />
        {isPaused && <PausedCover size={layout.gridSize} setPaused={play.setPaused} />}
        <Playfield
          layout={layout}
          mistakeId={mistakeId}
          isHidden={isPaused}
          onSelect={play.selectCell}
        />
        <Panel play={play} layout={layout} onGiveUp={onGiveUp} />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: { padding: 0, paddingTop: 0, paddingBottom: SPACE.xs, gap: 0 },
  column: { flexGrow: 1, alignSelf: 'center', gap: SPACE.sm },
});

export default memo(BoardPage);
