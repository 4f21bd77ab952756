import type { Feature } from './Feature';

export const FEATURES: Feature[] = [];
