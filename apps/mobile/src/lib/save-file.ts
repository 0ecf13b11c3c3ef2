import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a download to the share sheet, from which it can be saved or sent. */
export async function saveFile(name: string, download: Response): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(await download.arrayBuffer()));
  await shareAsync(file.uri, { mimeType: download.headers.get('content-type')?.split(';')[0] });
}
