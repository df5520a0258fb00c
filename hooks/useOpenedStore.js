import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { readClock } from '../services/clock.js';
import { onSaveElsewhere } from '../services/storage/otherWindows';
import { openProgressStore } from '../services/storage/progressStore.js';

/** Opens the ProgressStore, and keeps it up to date with other browser tabs. Null until it is open. */
const useOpenedStore = () => {
  const [store, setStore] = useState(null);

  useEffect(() => {
    const opening = openProgressStore(AsyncStorage, readClock);
    opening.then(setStore);
    return onSaveElsewhere(async () => (await opening).reload());
  }, []);

  return store;
};

export default useOpenedStore;
