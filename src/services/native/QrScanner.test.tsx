import { render } from '@testing-library/react-native';
import QrScanner from './QrScanner';
import { useQrOutput } from './useQrOutput';

jest.mock('./CameraPreview', () => 'CameraPreview');
jest.mock('./useQrOutput', () => ({ useQrOutput: jest.fn() }));

test('reports a code once however many frames show it', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onError={jest.fn()} />);
  const [{ onRead }] = useQrOutput.mock.lastCall;

  for (const text of ['first', 'first', undefined, 'first', 'second']) {
    onRead(text);
  }

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});
