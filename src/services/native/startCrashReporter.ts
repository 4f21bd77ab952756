import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporter } from '../DeviceServices';

const DISABLED_REPORTER: CrashReporter = {
  setProfileId() {},
  reportError() {},
};

function listMetadataSections(event: Event): string[] {
  // Only the serialised payload exposes the section names.
  return Object.keys(JSON.parse(JSON.stringify(event)).metaData);
}

/** Leaves the error classes, stack traces, build, device model and profile id. */
function redactEvent(event: Event, profileId: string | undefined): void {
  event.setUser(profileId);
  event.breadcrumbs = [];
  event.context = undefined;
  delete event.device.id;
  delete event.device.locale;
  for (const section of listMetadataSections(event)) {
    event.clearMetadata(section);
  }
  for (const error of event.errors) {
    // A message can quote an amount, a name or an account number.
    error.errorMessage = '';
  }
}

/** `isEnabled` must match the native layer, which starts Bugsnag only if it has a key. */
export function startCrashReporter(isEnabled: boolean): CrashReporter {
  if (!isEnabled) {
    return DISABLED_REPORTER;
  }

  let currentProfileId: string | undefined;
  Bugsnag.start({
    onBreadcrumb: () => false,
    onError: event => redactEvent(event, currentProfileId),
  });

  return {
    setProfileId(profileId) {
      currentProfileId = profileId ?? undefined;
      Bugsnag.setUser(currentProfileId);
    },
    reportError: error => Bugsnag.notify(error),
  };
}
