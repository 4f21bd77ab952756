import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

// The real entry point must not open a connection from a test.
jest.mock('../../src/services/http/createTransport', () => ({
  createTransport: () => () => new Promise(() => {}),
}));

/** Returns the component registered under the name that both native projects start. */
function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Orilla',
  );
  return getComponent();
}

// Loaded outside the test, so that transforming every library is not timed.
const Root = loadRootComponent();

test(`index.js boots to the welcome screen on ${Platform.OS}`, async () => {
  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Continue with email' }),
  ).toBeOnTheScreen();
});
