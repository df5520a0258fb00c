import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { readClock } from '../services/clock.js';
import { onSaveElsewhere } from '../services/storage/otherWindows';
import { openVault } from '../services/storage/vault.js';

/** The vault once it is open, a count of its openings, and a way to open it again. */
const useVault = () => {
  const [opened, setOpened] = useState({ vault: null, openings: 0 });

  const reopen = useCallback(
    () =>
      openVault(AsyncStorage, readClock()).then((vault) =>
        setOpened(({ openings }) => ({ vault, openings: openings + 1 })),
      ),
    [],
  );

  useEffect(() => {
    reopen();
    return onSaveElsewhere(reopen);
  }, [reopen]);

  return { ...opened, reopen };
};

export default useVault;
