import { useEffect, useState } from 'react';
import { useActions, useSaved } from '../contexts/ProgressContext.js';
import { isFinished } from '../games/modes.js';

const Opener = ({ route, navigation, setIsOpened }) => {
  const { ref } = route.params;
  const { openBoard } = useActions();
  const dailies = useSaved('dailies');
  const levels = useSaved('levels');
  const games = useSaved('games');
  const leadsBack = isFinished(ref, { dailies, levels, games });

  useEffect(() => {
    // A tab that was left on yesterday's result is reloaded for today's board, which Home offers.
    if (leadsBack) {
      navigation.goBack();
    } else {
      openBoard({ ref });
      setIsOpened(true);
    }
  }, [leadsBack, navigation, openBoard, ref, setIsOpened]);

  return null;
};

/**
 * Opens the board that an address names before the Board screen looks for it. The reducer refuses
 * a future date or a locked level as it would for a tap, and the screen then leaves.
 */
const AddressedBoard = ({ route, navigation, children }) => {
  const [isOpened, setIsOpened] = useState(!route.params?.isFromAddress);
  if (isOpened) return children;
  return <Opener route={route} navigation={navigation} setIsOpened={setIsOpened} />;
};

export default AddressedBoard;
