/** A phone app has all its files already. */
export const prepareForOffline = () => {};
