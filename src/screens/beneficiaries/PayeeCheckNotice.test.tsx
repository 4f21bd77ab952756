import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { ApiError } from '@orilla/contract/errors';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/app/actions';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import { renderWithProviders } from '../../../test/app/renderWithProviders';
import PayeeCheckNotice from './PayeeCheckNotice';

const BENEFICIARY_ID = '01900000-0000-7000-8000-000000000001';

async function renderNotice(api, kind = 'ar_cbu') {
  await renderWithProviders(
    <PayeeCheckNotice beneficiary={{ id: BENEFICIARY_ID, kind }} />,
    { api },
  );
  await advanceTime(0);
}

it('shows the holder, the bank and advice for an account in another name', async () => {
  const api = createFakeApiClient();
  api.setResponse(beneficiaryRoutes.checkPayee, {
    result: 'no_match',
    holderName: 'Rosa Ejemplo',
    bankName: 'Banco Galicia',
  });
  await renderNotice(api);
  expect(
    await screen.findByText('The account is in a different name'),
  ).toBeVisible();
  expect(
    screen.getByText(
      /^Account holder: Rosa Ejemplo · Banco Galicia\sCheck with the person/,
    ),
  ).toBeVisible();
});

it('says that the name is unchecked if the request fails', async () => {
  const api = createFakeApiClient();
  api.failNext(
    beneficiaryRoutes.checkPayee,
    new ApiError('rate_limited', 'Rate limit exceeded'),
  );
  await renderNotice(api);
  expect(await screen.findByText('We couldn’t check the name')).toBeVisible();
});

it('requests no check for a stablecoin address', async () => {
  const api = createFakeApiClient();
  await renderNotice(api, 'crypto');
  expect(api.getRequests(beneficiaryRoutes.checkPayee)).toEqual([]);
});
