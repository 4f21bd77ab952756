import type { Geolocation } from '../../../src/services/DeviceServices';
import { phoneSettingsStore } from './phoneSettingsStore';

export const geolocation: Geolocation = {
  async getCoordinates() {
    const { coordinates, locationPermission } = phoneSettingsStore.getState();
    if (locationPermission !== 'granted') {
      throw new Error(`locationPermission is "${locationPermission}"`);
    }
    if (!coordinates) {
      throw new Error('The simulated phone has no coordinates');
    }
    return coordinates;
  },
};
