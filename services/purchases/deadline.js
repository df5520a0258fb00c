export const STORE_DEADLINE_MS = 8000;

/** A store that does not answer in time counts as unreachable. */
export const withDeadline = (answer) => {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('The store did not answer.')), STORE_DEADLINE_MS);
  });
  return Promise.race([answer, deadline]).finally(() => clearTimeout(timer));
};
