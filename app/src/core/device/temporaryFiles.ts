import { MILLISECONDS_PER_DAY } from '@carryfolio/contract/calendarDay';
import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from '../services';

/** A mail or messaging app may read an attachment only when it next has a connection. */
const RETENTION_MS = MILLISECONDS_PER_DAY;

const getRootDirectory = () => new Directory(Paths.cache, 'outgoing');

/** Each file gets a directory named after its creation time, so equal names do not collide. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(getRootDirectory(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export const temporaryFiles: TemporaryFiles = {
  async deleteExpired() {
    const root = getRootDirectory();
    for (const directory of root.exists ? root.list() : []) {
      if (Date.now() - Number(directory.name) > RETENTION_MS) directory.delete();
    }
  },
  deleteFile: async (fileUri) => deleteIfPresent(new File(fileUri)),
  async deleteAll() {
    deleteIfPresent(getRootDirectory());
    // expo-print writes here first. A file remains if the app is killed before it is moved.
    deleteIfPresent(new Directory(Paths.cache, 'Print'));
  },
};
