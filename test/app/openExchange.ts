import { exchangeRoutes } from '@orilla/contract/exchange';
import { screen } from '@testing-library/react-native';
import { v7 as createUuid } from 'uuid';
import { advanceTime, pressButton, pressDigits } from './actions';
import { createFakeApiClient } from './createFakeApiClient';
import { buildQuote } from './fixtures';
import { renderApp } from './renderApp';

export const EXCHANGE = {
  ...buildQuote({ from: 'EUR', to: 'ARS', fromAmount: '50' }),
  debitTransactionId: createUuid(),
  creditTransactionId: createUuid(),
};

/** Launches the app on the Exchange screen, which by default sells euros for pesos. */
export async function openExchange(api = createFakeApiClient()) {
  api.setResponse(exchangeRoutes.createExchange, EXCHANGE);
  const app = await renderApp({ api });
  await pressButton('Exchange');
  return app;
}

/** Types `digits` and waits until their quote is requested. */
export async function enterAmount(digits: string) {
  await pressDigits(digits);
  await advanceTime(300);
}

export function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm exchange' });
}
