import { fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton } from './actions';

async function selectCountry(label: RegExp, country: string) {
  await pressButton(label);
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: country }),
  );
}

export async function submitDetails(birthDate = '2000-01-01') {
  await fillField('Full name', 'Iñaki D’Ejemplo-Güemes');
  await pressButton(/^Date of birth/);
  await fireEventAsync(screen.getByTestId('date-picker'), 'confirm', birthDate);
  await selectCountry(/^Country of residence/, 'Argentina');
  await selectCountry(/^Home country/, 'Peru');
  await pressButton('Continue');
}

export async function submitPhone(phone: string) {
  await fillField('Mobile number', phone);
  await pressButton('Send code');
}
