import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, useTheme } from '../theme';
import Icon, { type IconName } from './Icon';
import RoundIcon from './RoundIcon';
import Text from './Text';
import Touchable from './Touchable';

function getChevronIcon(expanded: boolean | undefined): IconName {
  if (expanded === undefined) {
    return 'chevron-right';
  }
  return expanded ? 'chevron-up' : 'chevron-down';
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  left?: ReactNode;
  value?: string;
  /** Replaces the chevron. */
  right?: ReactNode;
  /** When defined, the row is a radio button. */
  selected?: boolean;
  /** When defined, the row shows and hides the content below it. */
  expanded?: boolean;
  /** Only a default row has a chevron, which says that it opens a screen. */
  variant?: 'default' | 'action' | 'danger';
  disabled?: boolean;
  onPress?(): void;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  left,
  value,
  right,
  selected,
  expanded,
  variant = 'default',
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isDanger = variant === 'danger';
  const isRadio = selected !== undefined;
  const hasChevron = onPress && !right && !isRadio && variant === 'default';

  const content = (
    <>
      {icon && <RoundIcon icon={icon} tone={isDanger ? 'error' : 'neutral'} />}
      {left}
      <View style={styles.titles}>
        <Text variant="bodyStrong" color={isDanger ? 'error' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {right}
      {isRadio && (
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={selected ? colors.primary : colors.outline}
        />
      )}
      {hasChevron && (
        <Icon name={getChevronIcon(expanded)} size={22} color={colors.muted} />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={selected}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={{ backgroundColor: colors.fill }}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.rowGap,
    paddingHorizontal: spacing.md,
    paddingVertical: layout.rowGap,
  },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
});
