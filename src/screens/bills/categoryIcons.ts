import type { BillerCategory } from '@orilla/contract/billers';
import type { IconName } from '../../components/Icon';

export const CATEGORY_ICONS: Record<BillerCategory, IconName> = {
  electricity: 'flash-outline',
  gas: 'fire',
  water: 'water-outline',
  internet: 'wifi',
  taxes: 'bank-outline',
  education: 'school-outline',
  insurance: 'shield-check-outline',
  other: 'receipt-text-outline',
};
