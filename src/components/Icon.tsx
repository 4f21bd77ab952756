import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import { useTheme } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value from the theme; defaults to the text colour. */
  color?: string;
}

function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
    />
  );
}

export default memo(Icon);
