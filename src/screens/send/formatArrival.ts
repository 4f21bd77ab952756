import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { i18n } from '../../i18n';

/** Returns a rail's usual duration in its largest unit, rounded up. */
export function formatArrival(minutes: number): string {
  if (minutes >= minutesInDay) {
    return i18n.t('send:arrival.days', {
      count: Math.ceil(minutes / minutesInDay),
    });
  }
  if (minutes >= minutesInHour) {
    return i18n.t('send:arrival.hours', {
      count: Math.ceil(minutes / minutesInHour),
    });
  }
  return i18n.t('send:arrival.minutes', { count: minutes });
}
