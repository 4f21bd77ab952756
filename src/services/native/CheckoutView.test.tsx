import { render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';
import { i18n } from '../../i18n';
import { showToast } from '../../utils/showToast';
import CheckoutView from './CheckoutView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../utils/showToast');

const RETURN_URL = 'https://pay.example/return';
const onReturn = jest.fn();

function navigateTo(url) {
  return screen.root.props.onShouldStartLoadWithRequest({ url });
}

beforeEach(() => {
  Linking.openURL.mockResolvedValue();
  render(
    <I18nextProvider i18n={i18n}>
      <CheckoutView
        url="https://pay.example/checkout/1"
        returnUrl={RETURN_URL}
        onReturn={onReturn}
        onError={jest.fn()}
      />
    </I18nextProvider>,
  );
});

test("loads a bank's https verification page", () => {
  expect(navigateTo('https://bank.example/verify')).toBe(true);
});

test.each([
  'http://pay.example/checkout/1',
  'file:///document.html',
  'data:text/html,text',
  'orilla://send',
  'intent://send#Intent;scheme=orilla;end',
  'intent://pay#Intent;package=example.bank;end',
])('blocks %s', url => {
  expect(navigateTo(url)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each([
  'bank://pay?id=1',
  'intent://pay?id=1#Intent;scheme=bank;package=example.bank;end',
])("opens %s in the bank's app", url => {
  expect(navigateTo(url)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('bank://pay?id=1');
});

test("explains that the bank's app is missing", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  navigateTo('bank://pay?id=1');

  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'We couldn’t open that app' }),
    ),
  );
});

test('reports the return URL once', () => {
  const url = `${RETURN_URL}?result=paid`;

  navigateTo(url);
  screen.root.props.onNavigationStateChange({ url });

  expect(onReturn.mock.calls).toEqual([[url]]);
});

test('ignores a URL that only starts like the return URL', () => {
  navigateTo(`${RETURN_URL}s-policy`);

  expect(onReturn).not.toHaveBeenCalled();
});
