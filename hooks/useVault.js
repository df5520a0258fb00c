import useOpenedStore from './useOpenedStore.js';

const useVault = () => ({ vault: useOpenedStore() });

export default useVault;
