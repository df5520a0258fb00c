import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

const ArrivalContext = createContext(true);

/** On iOS, false until the screen has slid into place: a Modal mounted sooner may never be shown. */
export const useHasScreenArrived = () => useContext(ArrivalContext);

/** Goes around each screen, so that it hears of a slide that began before a sheet was mounted. */
export const ArrivalProvider = ({ children }) => {
  const navigation = useNavigation();
  const [hasArrived, setHasArrived] = useState(false);

  useLayoutEffect(
    () => navigation.addListener('transitionEnd', ({ data }) => setHasArrived(!data.closing)),
    [navigation],
  );

  return <ArrivalContext value={hasArrived || Platform.OS !== 'ios'}>{children}</ArrivalContext>;
};
