import { formatAmount } from '@orilla/contract/amountFormat';
import { renderAsync, screen } from '@testing-library/react-native';
import Text from './Text';

const SEPARATORS = { decimalSeparator: ',', groupingSeparator: '\u202f' };

test.each([
  [
    `You need ${formatAmount('1500.5', 'PEN', SEPARATORS)}.`,
    'You need 1 500,50 Peruvian soles.',
  ],
  [
    `Pay ${formatAmount('20', 'ARS', SEPARATORS)} now`,
    'Pay 20,00 Argentine pesos now',
  ],
  ['CBU ···· 5201', 'CBU ending in 5 2 0 1'],
  ['≈ €44.26', 'about €44.26'],
])('"%s" is spoken as "%s"', async (text, expectedLabel) => {
  await renderAsync(<Text>{text}</Text>);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('plain text has no label', async () => {
  await renderAsync(<Text>Deposit ARS</Text>);
  expect(screen.getByText('Deposit ARS')).not.toHaveProp(
    'aria-label',
    expect.any(String),
  );
});
