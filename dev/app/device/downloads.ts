import axios from 'axios';
import type { Downloads } from '../../../src/services/DeviceServices';

/** Downloaded files by their object URL. */
export const downloadedFiles = new Map<string, File>();

export const downloads: Downloads = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    });
    const file = new File([data], fileName);
    const uri = URL.createObjectURL(file);
    downloadedFiles.set(uri, file);
    return { status, uri };
  },

  readText: async uri => (await fetch(uri)).text(),

  async deleteFiles() {
    downloadedFiles.forEach((_file, uri) => URL.revokeObjectURL(uri));
    downloadedFiles.clear();
  },
};
