import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  recordEnrollment(): Promise<void>;
  /** True if a face or finger was enrolled after `recordEnrollment`. */
  hasEnrollmentChanged(): Promise<boolean>;
}

/** Null on iOS, where the keychain itself invalidates the item. */
export default TurboModuleRegistry.get<Spec>('BiometricEnrollmentAndroid');
