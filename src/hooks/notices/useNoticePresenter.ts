import type {
  NoticeFormatter,
  NoticeTarget,
  NoticeText,
} from '@orilla/contract/notices/defineNotice';
import type { Notice } from '@orilla/contract/notices/inbox';
import { getNoticeDefinition } from '@orilla/contract/notices/registry';
import { usePreferencesStore } from '../../stores/preferencesStore';
import type { Tone } from '../../theme';
import { useAmountFormat } from '../useAmountFormat';
import { useDateFormat } from '../useDateFormat';
import { useLanguage } from '../useLanguage';

interface PresentedNotice extends NoticeText {
  tone: Tone;
  hasToast: boolean;
  target: NoticeTarget | undefined;
}

/** Writes notices in the app's language and the device's formats, and obeys Hide balances. */
export function useNoticePresenter(): (notice: Notice) => PresentedNotice {
  const language = useLanguage();
  const { formatAmount, formatRateValue } = useAmountFormat();
  const { formatAbsoluteDateTime } = useDateFormat();
  const hideBalances = usePreferencesStore(state => state.hideBalances);
  const formatter: NoticeFormatter = {
    formatAmount: (amount, currency) =>
      hideBalances ? `•••• ${currency}` : formatAmount(amount, currency),
    formatRateValue,
    formatDateTime: formatAbsoluteDateTime,
  };

  return ({ kind, params }) => {
    const { tone, channels, getTarget, text } = getNoticeDefinition(kind);
    return {
      ...text[language](params, formatter),
      tone,
      hasToast: channels.includes('toast'),
      target: getTarget?.(params),
    };
  };
}
