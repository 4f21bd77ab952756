import Config from 'react-native-config';

export interface AppSettings {
  apiUrl: string;
  isCrashReportingEnabled: boolean;
}

/** Reads the values that the native build compiled in from `app.env`. */
export function readAppSettings(): AppSettings {
  const apiUrl = Config.API_URL ?? '';
  const allowedPrefixes = __DEV__ ? ['https://', 'http://'] : ['https://'];
  if (!allowedPrefixes.some(prefix => apiUrl.startsWith(prefix))) {
    throw new Error(
      `API_URL in app.env must start with ${allowedPrefixes.join(' or ')}; got "${apiUrl}"`,
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    isCrashReportingEnabled: Boolean(Config.BUGSNAG_API_KEY),
  };
}
