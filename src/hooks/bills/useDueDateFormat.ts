import type { Invoice } from '@orilla/contract/bills';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../useDateFormat';

const NAMED_DAYS: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> =
  {
    [-1]: 'yesterday',
    0: 'today',
    1: 'tomorrow',
  };

function getDaysUntilDue({ dueDate }: Invoice): number {
  return differenceInCalendarDays(parseISO(dueDate), new Date());
}

export function isOverdue(invoice: Invoice): boolean {
  return getDaysUntilDue(invoice) < 0;
}

/** Returns a formatter that gives `Due tomorrow`, `Due 31 Jan` or `Was due 30 Nov`. */
export function useDueDateFormat(): (invoice: Invoice) => string {
  const { t } = useTranslation('bills');
  const { formatDay } = useDateFormat();

  return invoice => {
    const tense = isOverdue(invoice) ? 'past' : 'future';
    return t(`due.${NAMED_DAYS[getDaysUntilDue(invoice)] ?? tense}`, {
      date: formatDay(invoice.dueDate),
    });
  };
}
