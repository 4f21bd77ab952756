import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { images } from './images';

jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker');

const IMAGE = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };
const LABELS = { title: 'Crop', confirm: 'Use', cancel: 'Cancel' };

describe('pickImage', () => {
  test('normalises the JPEG type that iOS reports', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri: IMAGE.uri, type: 'image/jpg' }],
    });

    expect(await images.pickImage()).toEqual(IMAGE);
  });

  test('resolves to null if cancelled', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    expect(await images.pickImage()).toBeNull();
  });

  test('rejects if the library resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });

    await expect(images.pickImage()).rejects.toThrow('"others"');
  });
});

describe('cropImage', () => {
  test.each(['/photo.jpg', 'file:///photo.jpg'])(
    'returns the path %s as a file URI',
    async path => {
      ImageCropPicker.openCropper.mockResolvedValueOnce({
        path,
        mime: 'image/jpeg',
      });

      expect(await images.cropImage(IMAGE, LABELS)).toEqual(IMAGE);
    },
  );

  test('resolves to null if cancelled', async () => {
    ImageCropPicker.openCropper.mockRejectedValueOnce({
      code: 'E_PICKER_CANCELLED',
    });

    expect(await images.cropImage(IMAGE, LABELS)).toBeNull();
  });

  test('rethrows any other error', async () => {
    const error = { code: 'E_CANNOT_SAVE_IMAGE' };
    ImageCropPicker.openCropper.mockRejectedValueOnce(error);

    await expect(images.cropImage(IMAGE, LABELS)).rejects.toBe(error);
  });
});
