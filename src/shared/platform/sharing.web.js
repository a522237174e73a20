// Safari reads the blob only after the click has returned.
const DOWNLOAD_START_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, bytes, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
