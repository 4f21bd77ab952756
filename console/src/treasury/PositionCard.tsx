import { Alert, Divider, Stack, Typography } from '@mui/material';
import { isStablecoin } from '@orilla/contract/currency';
import type { CurrencyPosition } from '@orilla/contract/staff/treasury';
import type { ReactElement } from 'react';
import Amount from '../components/Amount';
import Detail from '../components/Detail';
import Section from '../components/Section';
import StatusBadge from '../components/StatusBadge';
import { formatDateTime, formatMoney } from '../format';
import { formatPrice } from './formatPrice';
import RecordTradeButton from './RecordTradeButton';
import SetPriceButton from './SetPriceButton';

const PRICE_TONES = {
  current: 'success',
  expiring: 'warning',
  stale: 'error',
} as const;
const ROW_PROPS = {
  direction: 'row',
  spacing: 1,
  alignItems: 'center',
  justifyContent: 'space-between',
} as const;

interface PositionCardProps {
  position: CurrencyPosition;
  exposureLimit: string;
}

function getPriceCaption({ currency, price }: CurrencyPosition): string {
  if (!price) {
    return 'No price yet';
  }
  return isStablecoin(currency)
    ? `From the market feed, ${formatDateTime(price.recordedAt)}`
    : `Valid until ${formatDateTime(price.expiresAt)}`;
}

export default function PositionCard({
  position,
  exposureLimit,
}: PositionCardProps): ReactElement {
  const { currency, price, priceStatus, exposure, exposureEuroValue } =
    position;

  return (
    <Section
      title={`${currency} per euro`}
      actions={
        <StatusBadge status={priceStatus} tone={PRICE_TONES[priceStatus]} />
      }
    >
      <Stack {...ROW_PROPS}>
        <div>
          <Typography variant="h4" component="p">
            {price ? formatPrice(price.unitsPerEuro) : '—'}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {getPriceCaption(position)}
          </Typography>
        </div>
        {!isStablecoin(currency) && (
          <SetPriceButton
            currency={currency}
            currentPrice={price?.unitsPerEuro}
          />
        )}
      </Stack>
      <Divider />
      <Stack {...ROW_PROPS}>
        <Detail
          label={`House exposure, limit ${formatMoney(exposureLimit, 'EUR', { precision: 'minimal' })}`}
        >
          <Amount amount={exposure} currency={currency} showSign /> (
          <Amount amount={exposureEuroValue} currency="EUR" />)
        </Detail>
        <RecordTradeButton position={position} />
      </Stack>
      {position.isOverLimit && (
        <Alert severity="error">
          Over the limit. Exchanges that would add to it are paused until you
          cover it and record the trade.
        </Alert>
      )}
    </Section>
  );
}
