/** Long enough for the browser to have started the download. */
const KEEP_MS = 60_000;

export async function saveFile(name: string, download: Response): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await download.blob());
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
