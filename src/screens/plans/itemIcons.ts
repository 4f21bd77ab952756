import type { PlanItem } from '@orilla/contract/plans';
import type { IconName } from '../../components/Icon';
import { CATEGORY_ICONS } from '../bills/categoryIcons';

export const KIND_ICONS: Record<PlanItem['kind'], IconName> = {
  transfer: 'send-outline',
  bill: 'receipt-text-outline',
  topup: 'cellphone',
};

export function getItemIcon(item: PlanItem): IconName {
  return item.kind === 'bill'
    ? CATEGORY_ICONS[item.category]
    : KIND_ICONS[item.kind];
}
