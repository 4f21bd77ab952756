import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferencesStore } from '../stores/preferencesStore';
import Amount, { type AmountProps } from './Amount';
import Text from './Text';

/** An `Amount` that is masked while the holder hides balances. */
export default function Balance(props: AmountProps): ReactElement {
  const { t } = useTranslation('common');
  const isHidden = usePreferencesStore(state => state.hideBalances);

  if (!isHidden) {
    return <Amount {...props} />;
  }
  return (
    <Text
      aria-label={t('spokenAmount.hidden')}
      variant={props.variant}
      color={props.color}
      align={props.align}
      style={props.style}
    >
      ••••
    </Text>
  );
}
