const copy = (text) => navigator.clipboard.writeText(text).then(() => 'copied');

export default async function shareText(text) {
  if (!navigator.share) return copy(text);
  return navigator.share({ text }).then(
    () => 'shared',
    // Closing the share sheet is a choice. Any other refusal means that the browser would not open it.
    (error) => (error.name === 'AbortError' ? 'shared' : copy(text)),
  );
}
