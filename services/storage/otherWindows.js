/** A phone runs one copy of the app, so nobody else saves. */
export const onSaveElsewhere = () => () => {};
