import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Text from './Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldProps extends FieldLabels {
  children: ReactNode;
}

/** Puts a label above a form control, and its error or hint below. */
export default function Field({
  label,
  hint,
  error,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {!!error && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
