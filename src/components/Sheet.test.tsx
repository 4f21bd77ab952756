import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { advanceTime, pressButton } from '../../test/app/actions';
import { renderWithProviders } from '../../test/app/renderWithProviders';
import Sheet from './Sheet';

function ConsecutiveSheets() {
  const [openTitle, setOpenTitle] = useState('First');
  return ['First', 'Second'].map(title => (
    <Sheet
      key={title}
      title={title}
      visible={title === openTitle}
      onClose={() => setOpenTitle('Second')}
    />
  ));
}

test('on iOS the next sheet waits for the native dismissal of the previous one', async () => {
  await renderWithProviders(<ConsecutiveSheets />);
  const [firstModal] = screen.UNSAFE_getAllByType(Modal);
  await fireEventAsync(firstModal, 'show');
  await pressButton('Close');
  await advanceTime(1000);
  expect(screen.queryByText('Second')).toBeNull();

  await fireEventAsync(firstModal, 'dismiss');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
