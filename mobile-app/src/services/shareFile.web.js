function download(uri, name) {
  const link = Object.assign(document.createElement('a'), { href: uri, download: name });
  link.click();
}

/** Shares a picture where the browser can, and downloads anything else. `uri` is a blob: or data: address. */
export default async function shareFile({
  name,
  mimeType,
  title,
  text,
  uri = URL.createObjectURL(new Blob([text], { type: mimeType })),
}) {
  if (!mimeType.startsWith('image/') || !navigator.canShare) return download(uri, name);
  const files = [new File([await (await fetch(uri)).blob()], name, { type: mimeType })];
  if (!navigator.canShare({ files })) return download(uri, name);
  return navigator.share({ files, title }).catch((error) => {
    // Closing the share sheet is a choice. Any other refusal means that the browser would not open it.
    if (error.name !== 'AbortError') download(uri, name);
  });
}
