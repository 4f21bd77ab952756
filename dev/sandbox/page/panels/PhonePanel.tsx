import type { ReactElement } from 'react';
import type { Coordinates } from '../../../../src/services/DeviceServices';
import Panel from '../components/Panel';
import PillSwitch from '../components/PillSwitch';
import { usePhoneStore } from '../phoneStore';

const LOCATIONS: Record<string, Coordinates | null> = {
  'Madrid, Spain': { latitude: 40.4168, longitude: -3.7038 },
  'Berlin, Germany': { latitude: 52.52, longitude: 13.405 },
  'Geneva, Switzerland': { latitude: 46.2044, longitude: 6.1432 },
  'Buenos Aires, Argentina': { latitude: -34.6037, longitude: -58.3816 },
  'Lima, Peru': { latitude: -12.0464, longitude: -77.0428 },
  'No signal': null,
};

const CONNECTION_OPTIONS = [
  { value: false, label: 'Online' },
  { value: true, label: 'Airplane mode' },
];

const BIOMETRY_OPTIONS = [
  { value: 'face', label: 'Face' },
  { value: 'fingerprint', label: 'Fingerprint' },
  { value: null, label: 'None' },
] as const;

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
  { value: 'blocked', label: 'Blocked' },
] as const;

export default function PhonePanel(): ReactElement {
  const phone = usePhoneStore();
  const updatePhone = usePhoneStore.setState;
  const locationName = Object.keys(LOCATIONS).find(
    name => LOCATIONS[name]?.latitude === phone.coordinates?.latitude,
  );

  return (
    <Panel title="Phone" icon="cellphone">
      <PillSwitch
        label="Connection"
        options={CONNECTION_OPTIONS}
        value={phone.isOffline}
        onChange={isOffline => updatePhone({ isOffline })}
      />
      <label>
        The phone is in
        <select
          value={locationName}
          onChange={event =>
            updatePhone({ coordinates: LOCATIONS[event.target.value] })
          }
        >
          {Object.keys(LOCATIONS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <PillSwitch
        label="Biometrics"
        options={BIOMETRY_OPTIONS}
        value={phone.biometryKind}
        onChange={biometryKind => updatePhone({ biometryKind })}
      />
      <PillSwitch
        label="Location permission"
        options={PERMISSION_OPTIONS}
        value={phone.locationPermission}
        onChange={locationPermission => updatePhone({ locationPermission })}
      />
      <PillSwitch
        label="Camera permission"
        options={PERMISSION_OPTIONS}
        value={phone.cameraPermission}
        onChange={cameraPermission => updatePhone({ cameraPermission })}
      />
      <p className="muted">
        The browser has no share sheet, so shared files are downloaded.
      </p>
    </Panel>
  );
}
