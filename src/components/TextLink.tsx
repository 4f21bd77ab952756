import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Action } from '../types/Action';
import Text from './Text';
import Touchable from './Touchable';

interface TextLinkProps extends Action {
  style?: StyleProp<ViewStyle>;
}

/** A text button without padding, which aligns with the text around it. */
export default function TextLink({
  label,
  onPress,
  style,
}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={style}>
      <Text variant="label" color="link">
        {label}
      </Text>
    </Touchable>
  );
}
