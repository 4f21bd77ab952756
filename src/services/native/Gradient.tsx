import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../DeviceServices';

export default function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} />;
}
