// Playing by keyboard is for the web.
export const onBoardKey = () => () => {};

export const followWithFocus = () => {};

export const tabStopProps = () => null;
