import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from '../Text';

interface FormHeadingProps {
  title: string;
  message: string;
  align?: 'left' | 'center';
}

export default function FormHeading({
  title,
  message,
  align,
}: FormHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      <Text color="muted" align={align}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
