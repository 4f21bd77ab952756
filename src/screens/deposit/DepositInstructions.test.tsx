import { depositRoutes } from '@orilla/contract/deposits';
import { ApiError } from '@orilla/contract/errors';
import { screen } from '@testing-library/react-native';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import { renderWithProviders } from '../../../test/app/renderWithProviders';
import DepositInstructions from './DepositInstructions';

test.each(['EUR', 'ARS', 'USDT'] as const)(
  'a %s deposit shows as unavailable when its rail has no settings',
  async currency => {
    const api = createFakeApiClient();
    api.failNext(
      depositRoutes.getDepositInstructions,
      new ApiError('rail_unavailable', 'No rail is configured'),
    );

    await renderWithProviders(<DepositInstructions currency={currency} />, {
      api,
    });

    expect(await screen.findByText(/isn’t available/)).toBeOnTheScreen();
  },
);
