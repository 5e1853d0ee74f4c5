// The browser reads the blob some time after the click.
const KEEP_URL_MS = 60_000;

export async function saveFile({ name, type, text }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
  return true;
}
