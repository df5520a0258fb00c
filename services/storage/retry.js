export const withOneRetry = async (attempt) => {
  try {
    return await attempt();
  } catch {
    return attempt();
  }
};
