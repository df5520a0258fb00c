import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useIsPremium } from '../contexts/PremiumContext.js';
import { useActions } from '../contexts/ProgressContext.js';
import { isPremiumLocked } from '../games/modes.js';

/** Gives `(ref, options)`, which shows that board, or the Premium screen if it needs Premium. */
const useOpenBoard = () => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { openBoard } = useActions();

  return useCallback(
    (ref, options) => {
      if (isPremiumLocked(ref, isPremium)) return navigation.navigate('Premium');
      openBoard({ ref, ...options });
      navigation.navigate('Board', { ref });
    },
    [navigation, isPremium, openBoard],
  );
};

export default useOpenBoard;
