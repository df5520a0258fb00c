// Import this with no extension, or the bundler will not take its .web.js twin for the web.
// Playing by keyboard is for the web.
export const onBoardKey = () => () => {};

export const followWithFocus = () => {};

export const takeLostFocus = () => {};

export const tabStopProps = () => null;
