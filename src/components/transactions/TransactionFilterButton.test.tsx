import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/app/actions';
import { renderWithProviders } from '../../../test/app/renderWithProviders';
import TransactionFilterButton from './TransactionFilterButton';

test('money from other holders can be filtered', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <TransactionFilterButton filter={{}} onChange={onChange} />,
  );
  await pressButton('Filters');

  await fireEventAsync.press(
    screen.getByRole('radio', { name: 'Money received' }),
  );

  expect(onChange).toHaveBeenCalledWith({ type: 'transfer_in' });
});
