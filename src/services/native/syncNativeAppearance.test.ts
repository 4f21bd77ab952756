import { Appearance } from 'react-native';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { syncNativeAppearance } from './syncNativeAppearance';

test('the system follows the chosen theme until it is automatic again', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  syncNativeAppearance();

  usePreferencesStore.getState().setAppearance('dark');
  usePreferencesStore.getState().setAppearance('system');

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
