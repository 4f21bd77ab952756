import { NativeModules } from 'react-native';
import { sharing } from './sharing';

test('resolves if the share sheet is dismissed', async () => {
  NativeModules.RNShare.open.mockResolvedValueOnce({ success: false });

  await expect(sharing.shareText('Account details')).resolves.toBeUndefined();
});
