import { Directory } from 'expo-file-system';
import { codedError } from './errors';

const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Writes a file into a folder that the driver picks. Gives false if they pick none. */
export async function saveFile({ name, type, text }) {
  let file;
  try {
    file = (await Directory.pickDirectoryAsync()).createFile(name, type);
    file.write(text);
    return true;
  } catch (cause) {
    if (CANCELLED.includes(cause.code)) return false;
    // Half a file would pass for a whole one.
    if (file?.exists) file.delete();
    throw codedError('folder_unwritable', 'The file could not be written there.', { cause });
  }
}
