import type { SecurityEventType } from '@orilla/contract/security';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export const SECURITY_EVENT_ICONS: Record<
  SecurityEventType,
  { icon: IconName; tone?: Tone }
> = {
  sign_in_started: { icon: 'email-check-outline' },
  sign_in_completed: { icon: 'login', tone: 'info' },
  signed_out: { icon: 'logout' },
  device_removed: { icon: 'cellphone-remove' },
  refresh_token_reused: { icon: 'shield-alert-outline', tone: 'error' },
  biometrics_enabled: { icon: 'fingerprint' },
  biometrics_disabled: { icon: 'fingerprint-off' },
  pin_locked: { icon: 'lock-clock', tone: 'error' },
  pin_changed: { icon: 'dialpad', tone: 'info' },
  phone_changed: { icon: 'phone-outline', tone: 'info' },
  email_changed: { icon: 'email-outline', tone: 'info' },
  pin_reset_requested: { icon: 'lock-reset', tone: 'warning' },
  pin_reset_cancelled: { icon: 'lock-reset' },
  pin_reset_completed: { icon: 'lock-reset', tone: 'success' },
  lock_code_created: { icon: 'cellphone-lock', tone: 'info' },
  account_locked: { icon: 'lock-outline', tone: 'error' },
  recovery_approved: { icon: 'passport', tone: 'warning' },
  recovery_cancelled: { icon: 'passport' },
  recovery_completed: { icon: 'passport', tone: 'success' },
  data_exported: { icon: 'tray-arrow-down', tone: 'info' },
  deletion_scheduled: { icon: 'account-remove-outline', tone: 'warning' },
  deletion_withdrawn: { icon: 'account-check-outline' },
};
