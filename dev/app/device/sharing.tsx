import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../../src/services/DeviceServices';
import { downloadedFiles } from './downloads';
import { openDialog } from './openDialog';
import ShareDialog from './ShareDialog';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

export const sharing: Sharing = {
  shareText: text =>
    openDialog<void>(close => <ShareDialog text={text} onClose={close} />),

  async shareFile({ uri }) {
    downloadFile(uri, downloadedFiles.get(uri)!.name);
  },

  async shareViewAsImage(view, fileName) {
    downloadFile(
      await captureRef(view, { result: 'data-uri' }),
      `${fileName}.png`,
    );
  },
};
