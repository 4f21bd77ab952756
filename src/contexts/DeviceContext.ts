import type { DeviceServices } from '../services/DeviceServices';
import { createRequiredContext } from './createRequiredContext';

export const [DeviceContext, useDevice] =
  createRequiredContext<DeviceServices>('DeviceContext');
