import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import Board from '../components/board/Board.js';
import Page from '../components/Page.js';
import { useToday } from '../contexts/ClockContext.js';
import { useSaved, useSession } from '../contexts/ProgressContext.js';
import { isAheadOf } from '../games/modes.js';

/** Shows the open session, in any mode, and leaves when there is none. */
const BoardScreen = ({ navigation }) => {
  const session = useSession();
  const today = useToday();
  const isFocused = useIsFocused();
  const { seenLessons } = useSaved('settings');

  const isOpen = session !== null && !isAheadOf(session.game, today);
  const technique = session?.puzzle.hardestTechnique;
  const isNewTechnique = isOpen && !seenLessons.includes(technique);

  useEffect(() => {
    if (!isFocused) return;
    if (!isOpen) navigation.goBack();
    else if (isNewTechnique) navigation.navigate('Lesson', { technique });
  }, [navigation, isFocused, isOpen, isNewTechnique, technique]);

  return isOpen ? <Board key={session.game.id} session={session} /> : <Page />;
};

export default BoardScreen;
