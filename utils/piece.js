// A piece is a part of the app that a browser fetches apart from the first script:
//   get   gives it, or undefined until it has arrived
//   load  fetches it, and may be called again after a failure. Never needed while `get` gives it.
export const createPiece = (fetchValue) => {
  let value;
  return {
    get: () => value,
    load: async () => {
      value ??= await fetchValue();
    },
  };
};
