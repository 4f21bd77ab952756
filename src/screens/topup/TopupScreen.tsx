import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import TopupNumberForm from './TopupNumberForm';

export default function TopupScreen({
  navigation,
  route,
}: ScreenProps<'Topup'>): ReactElement {
  return (
    <TopupNumberForm
      country={route.params.country}
      onSubmit={topup => navigation.navigate('TopupAmount', topup)}
    />
  );
}
