import { authFeature } from './auth/feature';
import { beneficiariesFeature } from './beneficiaries/feature';
import type { Feature } from './Feature';
import { httpFeature } from './http/feature';
import { liveFeature } from './live/feature';
import { profilesFeature } from './profiles/feature';

export const FEATURES: Feature[] = [
  httpFeature,
  authFeature,
  profilesFeature,
  beneficiariesFeature,
  liveFeature,
];
