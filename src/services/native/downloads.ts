import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import type { Downloads } from '../DeviceServices';

// The cache is left out of backups, and is the directory that Android lets the app share from.
const DOWNLOADS_DIRECTORY = `${Dirs.CacheDir}/downloads`;

export const downloads: Downloads = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const directory = `${DOWNLOADS_DIRECTORY}/${createUuid()}`;
    const path = `${directory}/${fileName}`;
    await FileSystem.mkdir(directory);
    const { result, cancel } = FileSystem.fetchManaged(
      url,
      { headers, path },
      byteCount => onProgress?.(byteCount),
    );
    signal?.addEventListener('abort', cancel);
    const { status } = await result;
    return { status, uri: `file://${path}` };
  },

  readText: uri => FileSystem.readFile(uri),

  async deleteFiles() {
    if (await FileSystem.exists(DOWNLOADS_DIRECTORY)) {
      await FileSystem.unlink(DOWNLOADS_DIRECTORY);
    }
  },
};
