// The player closed the share sheet, or it is open already.
const HARMLESS_ERRORS = ['AbortError', 'InvalidStateError'];

export const shareText = async (text) => {
  const isShared = await navigator.share?.({ text }).then(
    () => true,
    (error) => HARMLESS_ERRORS.includes(error.name),
  );
  if (!isShared) await navigator.clipboard.writeText(text);
  return { isCopied: !isShared };
};
