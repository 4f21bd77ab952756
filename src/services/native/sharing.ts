import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../DeviceServices';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },

  async shareViewAsImage(view, fileName) {
    // A data URI would need the storage permission on older Android versions.
    const url = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      fileName,
    });
    await Share.open({ url, type: 'image/png', failOnCancel: false });
  },
};
