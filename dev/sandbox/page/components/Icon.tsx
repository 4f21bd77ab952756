import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
}

export default function Icon({ name }: IconProps): ReactElement {
  return (
    <span className="icon" aria-hidden>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
