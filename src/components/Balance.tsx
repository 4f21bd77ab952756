import type { ReactElement } from 'react';
import { usePreferencesStore } from '../stores/preferencesStore';
import Amount, { type AmountProps } from './Amount';
import HiddenBalance from './HiddenBalance';

/** An `Amount` that is masked while the holder hides balances. */
export default function Balance(props: AmountProps): ReactElement {
  const isHidden = usePreferencesStore(state => state.hideBalances);

  return isHidden ? <HiddenBalance {...props} /> : <Amount {...props} />;
}
