import { isStablecoin, type Currency } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import DepositInstructions from '../deposit/DepositInstructions';

interface DepositDetailsSectionProps {
  currency: Currency;
}

/** Starts collapsed, so that the latest transactions are on the first screen. */
export default function DepositDetailsSection({
  currency,
}: DepositDetailsSectionProps): ReactElement {
  const { t } = useTranslation('wallets');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={isStablecoin(currency) ? 'qrcode' : 'bank-outline'}
          title={t('depositDetails.title')}
          subtitle={t(`depositDetails.${currency}`)}
          expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {isExpanded && <DepositInstructions currency={currency} />}
    </>
  );
}
