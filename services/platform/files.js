import { Directory, File } from 'expo-file-system';

/* The system's picker, which grants access to the one place chosen and needs no permission. */

/** Saves `text` in a folder that the user picks. False if they back out. */
export async function saveFile({ name, text }) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  folder?.createFile(name, 'application/json').write(text);
  return folder !== undefined;
}

/** A file that the user picks, with its `size` and `text()`, or null if they back out. */
export const pickFile = async () => (await File.pickFileAsync({ mimeTypes: '*/*' })).result;
