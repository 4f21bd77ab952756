import type { Receipt } from '@orilla/contract/transactions';
import { isPast } from 'date-fns/isPast';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Timeline from '../../components/Timeline';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getReceiptSteps, type ReceiptStep } from './getReceiptSteps';

interface ReceiptTimelineProps {
  receipt: Receipt;
}

export default function ReceiptTimeline({
  receipt,
}: ReceiptTimelineProps): ReactElement | null {
  const { t } = useTranslation('receipt');
  const { formatTime, formatAbsoluteDateTime } = useDateFormat();
  const { createdAt, expectedAt } = receipt;
  const steps = getReceiptSteps(receipt);

  // A shared receipt is read later, so it never says "Today".
  function formatTimestamp(timestamp: string): string {
    return isSameDay(timestamp, createdAt)
      ? formatTime(timestamp)
      : formatAbsoluteDateTime(timestamp);
  }

  function getStepTime(step: ReceiptStep): string | undefined {
    if (step.occurredAt) {
      return formatTimestamp(step.occurredAt);
    }
    if (expectedAt === null || step !== steps.at(-1)) {
      return undefined;
    }
    return isPast(expectedAt)
      ? t('delayed')
      : t('expectedBy', { time: formatTimestamp(expectedAt) });
  }

  if (steps.length === 0) {
    return null;
  }
  return (
    <Timeline
      steps={steps.map(step => ({
        title: t(`steps.${step.name}`),
        status: step.status,
        time: getStepTime(step),
      }))}
    />
  );
}
