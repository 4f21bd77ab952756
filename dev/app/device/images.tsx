import type { Images } from '../../../src/services/DeviceServices';
import Cropper from './Cropper';
import { loadCanvas, pickImage } from './imageFiles';
import { openDialog } from './openDialog';

export const images: Images = {
  pickImage,

  async cropImage(image, labels) {
    const source = await loadCanvas(image.uri);
    return openDialog(close => (
      <Cropper source={source} labels={labels} onClose={close} />
    ));
  },

  async toFormFile({ uri }) {
    const response = await fetch(uri);
    return response.blob();
  },

  deleteImage: ({ uri }) => URL.revokeObjectURL(uri),
};
