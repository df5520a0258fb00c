// Import this with no extension, or the bundler will not take its .web.js twin for the web.
/** A phone runs one copy of the app, so nobody else saves. */
export const onSaveElsewhere = () => () => {};
