import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { holderStorage } from '../../src/services/holderStorage';
import { usePreferencesStore } from '../../src/stores/preferencesStore';

// Timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(async () => {
  AppState.currentState = 'active';
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    language: 'en',
  });
  await holderStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
