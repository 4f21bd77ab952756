import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

/** Presses one keypad key for each character of `digits`. */
export async function pressDigits(digits: string) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

/** Replaces a field's text in one event, as a paste or autofill does. */
export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function emitAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      ([type], index) =>
        type === 'change' &&
        results[index]?.value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  AppState.currentState = status;
  await act(async () => listeners.forEach(listener => listener(status)));
}

export async function emitNetInfoState(state: Partial<NetInfoState>) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(async () => listener(state as NetInfoState));
}
