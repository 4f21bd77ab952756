import NativeGeolocation from '@react-native-community/geolocation';
import { geolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

test('returns only the latitude and longitude', async () => {
  NativeGeolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 40.4, longitude: -3.7, altitude: 650 } }),
  );

  expect(await geolocation.getCoordinates()).toEqual({
    latitude: 40.4,
    longitude: -3.7,
  });
});

test('rejects with an Error if there is no reading', async () => {
  NativeGeolocation.getCurrentPosition.mockImplementationOnce(
    (_onSuccess, onError) => onError({ code: 3, message: 'Timed out' }),
  );

  await expect(geolocation.getCoordinates()).rejects.toThrow('code 3');
});
