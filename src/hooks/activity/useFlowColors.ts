import type { FlowCategory } from '@orilla/contract/monthlyTotals';
import { useTheme } from '../../theme';

export function useFlowColors(): Record<FlowCategory, string> {
  const { colors, tones } = useTheme();
  return {
    received: tones.success.foreground,
    spent: colors.text,
    sentHome: colors.accent,
  };
}
