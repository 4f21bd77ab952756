import type { IconName } from '../../components/Icon';
import { TONE_ICONS } from '../../components/toneIcons';
import type { Tone } from '../../theme';

/** By the first word of a notice's kind. */
const SUBJECT_ICONS: Partial<Record<string, IconName>> = {
  arrival: 'swap-horizontal',
  card: 'credit-card-outline',
  iban: 'bank-outline',
  money: 'arrow-down',
  payment: 'send-outline',
  plan: 'home-heart',
  rate: 'chart-line',
  request: 'link-variant',
  ticket: 'message-text-outline',
};

/** Warnings and errors keep the icon of their tone, so that colour is not their only sign. */
export function getNoticeIcon(kind: string, tone: Tone): IconName {
  const [subject = ''] = kind.split('_');
  return tone === 'warning' || tone === 'error'
    ? TONE_ICONS[tone]
    : (SUBJECT_ICONS[subject] ?? TONE_ICONS[tone]);
}
