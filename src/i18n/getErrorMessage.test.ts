import { ApiError, type ErrorCode } from '@orilla/contract/errors';
import { NetworkError } from '../services/ApiClient';
import { usePreferencesStore } from '../stores/preferencesStore';
import { getErrorMessage } from './getErrorMessage';

// As on Hermes.
Reflect.deleteProperty(Intl, 'PluralRules');

test.each([
  ['en', 1, 'Wrong PIN. 1 try left.'],
  ['en', 4, 'Wrong PIN. 4 tries left.'],
  ['es', 0, 'PIN incorrecto. Te quedan 0 intentos.'],
  ['es', 1, 'PIN incorrecto. Te queda 1 intento.'],
  ['es', 4, 'PIN incorrecto. Te quedan 4 intentos.'],
] as const)(
  'selects the %s plural for %i without Intl.PluralRules',
  (language, attemptsRemaining, expected) => {
    usePreferencesStore.setState({ language });
    const error = new ApiError('pin_invalid', '', { attemptsRemaining });

    expect(getErrorMessage(error)).toBe(expected);
  },
);

test('rounds retryAfterSeconds up to whole minutes', () => {
  const error = new ApiError('rate_limited', '', { retryAfterSeconds: 61 });

  expect(getErrorMessage(error)).toMatch(/Try again in 2 minutes\.$/);
});

test("uses the server's message for an unknown code", () => {
  const error = new ApiError('newer_code' as ErrorCode, 'Not allowed today');

  expect(getErrorMessage(error)).toBe('Not allowed today');
});

test('explains a NetworkError as a connection problem', () => {
  expect(getErrorMessage(new NetworkError('timeout'))).toMatch(/connection/);
});

test('hides the message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
