import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import { SPACE } from '../../theme/spacing.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Label from '../Label.js';
import Page from '../Page.js';
import Badges from './Badges.js';
import BoardTitle from './BoardTitle.js';
import Grid from './Grid.js';
import { boardLayout } from './layout.js';
import Panel from './Panel.js';

const PausedCover = ({ size, setPaused }) => {
  const { t } = useLocale();
  return (
    <Card style={[styles.cover, { width: size, height: size }]}>
      <Label variant="heading" role="heading" isCentered>
        {t('board.paused')}
      </Label>
      <Button
        testID="board-resume"
        isPrimary
        icon="play"
        label={t('board.resume')}
        onPress={() => setPaused({ isPaused: false })}
      />
    </Card>
  );
};

/** Takes only what an ordinary tap leaves alone. The parts that a tap changes read the session. */
const BoardPage = ({ mode, boardRef, state, mistakeId, isPaused, play, onGiveUp, ...badges }) => {
  const { width, height } = useSafeWindow();
  const { isLargeText } = useTheme();
  const layout = useMemo(
    () => boardLayout({ width, height, isLargeText }),
    [width, height, isLargeText],
  );

  const head = (
    <View style={{ width: layout.headWidth }}>
      <View style={styles.title}>
        <BoardTitle
          mode={mode}
          boardRef={boardRef}
          isActive={state === 'active'}
          isPaused={isPaused}
          setPaused={play.setPaused}
        />
      </View>
      <Badges mode={mode} hasFailed={state === 'failed'} {...badges} />
    </View>
  );

  return (
    <Page
      style={[
        styles.page,
        layout.isWide && [styles.wide, isLargeText && styles.fromTop],
        { gap: layout.gap },
      ]}
    >
      {!layout.isWide && head}
      {isPaused && <PausedCover size={layout.gridSize} setPaused={play.setPaused} />}
      <Grid layout={layout} mistakeId={mistakeId} isHidden={isPaused} onSelect={play.selectCell} />
      <View style={[styles.panel, { width: layout.panelWidth }]}>
        {layout.isWide && head}
        <View style={[styles.panel, { minHeight: layout.panelHeight }]}>
          <Panel play={play} layout={layout} onGiveUp={onGiveUp} />
        </View>
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: {
    maxWidth: '100%',
    alignItems: 'center',
    padding: 0,
    paddingTop: 0,
    paddingBottom: SPACE.xs,
  },
  wide: { flexDirection: 'row', justifyContent: 'center', paddingBottom: 0 },
  // Large text makes the panel taller than the window, and a centred grid would be out of view.
  fromTop: { alignItems: 'flex-start', paddingTop: SPACE.xs },
  // Takes back the title bar's own padding, so that its buttons line up with the badges.
  title: { marginHorizontal: -SPACE.sm },
  panel: { gap: SPACE.sm },
  cover: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(BoardPage);
