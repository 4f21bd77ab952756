import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Images } from '../DeviceServices';
import { getNativeErrorCode } from './getNativeErrorCode';

const MAX_SIDE_PIXELS = 2592;
const JPEG_QUALITY = 0.9;
// A passport page is 125 × 88 mm. Without a size, iOS scales the crop down to 200 px.
const PASSPORT_PIXELS = { width: 1750, height: 1232 };

export const images: Images = {
  async pickImage() {
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: JPEG_QUALITY,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with code "${errorCode}"`);
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      return null;
    }
    // iOS reports JPEG under the unregistered type image/jpg.
    const mimeType = asset.type?.replace('/jpg', '/jpeg') ?? 'image/jpeg';
    return { uri: asset.uri, mimeType };
  },

  async cropImage(image, labels) {
    try {
      const { path, mime } = await ImageCropPicker.openCropper({
        ...PASSPORT_PIXELS,
        path: image.uri,
        mediaType: 'photo',
        compressImageQuality: JPEG_QUALITY,
        cropperToolbarTitle: labels.title,
        cropperChooseText: labels.confirm,
        cropperCancelText: labels.cancel,
      });
      // Android returns a URI and iOS a bare path.
      return {
        uri: path.startsWith('/') ? `file://${path}` : path,
        mimeType: mime,
      };
    } catch (error) {
      if (getNativeErrorCode(error) === 'E_PICKER_CANCELLED') {
        return null;
      }
      throw error;
    }
  },

  async toFormFile({ uri, mimeType }) {
    return { uri, name: 'photo', type: mimeType };
  },

  deleteImage({ uri }) {
    // iOS takes only a bare path. After a failure the file stays in the app's private cache.
    ImageCropPicker.cleanSingle(uri.replace('file://', '')).catch(() => {});
  },
};
