export const LOCATIONS = {
  Madrid: { latitude: 40.4168, longitude: -3.7038 },
  'Las Palmas': { latitude: 28.1235, longitude: -15.4363 },
  Strasbourg: { latitude: 48.5734, longitude: 7.7521 },
  Ceuta: { latitude: 35.889, longitude: -5.32 },
  Cádiz: { latitude: 36.53, longitude: -6.3 },
  Venice: { latitude: 45.434, longitude: 12.339 },
  'La Línea': { latitude: 36.168, longitude: -5.348 },
  Réunion: { latitude: -20.88, longitude: 55.45 },
  Geneva: { latitude: 46.2044, longitude: 6.1432 },
  Gibraltar: { latitude: 36.1408, longitude: -5.3536 },
  Belfast: { latitude: 54.5973, longitude: -5.9301 },
  Nuuk: { latitude: 64.18, longitude: -51.72 },
  Nouméa: { latitude: -22.27, longitude: 166.45 },
  'Saint-Barthélemy': { latitude: 17.897, longitude: -62.85 },
  Clipperton: { latitude: 10.3, longitude: -109.21 },
  'Atlantic Ocean': { latitude: 0, longitude: 0 },
};

export function buildReading(name: keyof typeof LOCATIONS = 'Madrid') {
  return { location: LOCATIONS[name], locationConsent: true };
}
