import { healthRoutes } from '@orilla/contract/health';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../test/app/renderWithProviders';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { IsRouteOpeningContext } from '../contexts/IsRouteOpeningContext';
import { useApiQuery } from './useApiQuery';

function HealthScreen() {
  const query = useApiQuery(healthRoutes.getHealth, {});
  return (
    <Screen variant="plain" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ status }) => <Text>{status}</Text>}
      </QueryView>
    </Screen>
  );
}

test('a screen shows a response that arrived before its content mounted', async () => {
  let finishOpening;
  function OpeningRoute({ children }) {
    const [isOpening, setIsOpening] = useState(true);
    finishOpening = () => setIsOpening(false);
    return (
      <IsRouteOpeningContext value={isOpening}>
        {children}
      </IsRouteOpeningContext>
    );
  }
  await renderWithProviders(
    <OpeningRoute>
      <HealthScreen />
    </OpeningRoute>,
  );

  await act(async () => finishOpening());

  expect(screen.getByText('ok')).toBeVisible();
});
