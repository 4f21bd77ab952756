import type { KycStatus } from '@orilla/contract/profile';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export const KYC_STATUS_ICONS: Record<
  KycStatus,
  { icon: IconName; tone: Tone }
> = {
  none: { icon: 'shield-account-outline', tone: 'neutral' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check-bold', tone: 'success' },
  rejected: { icon: 'alert-circle-outline', tone: 'error' },
};
