import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  recordEnrollment(): Promise<void>;
  /** True if a face or finger was enrolled after `recordEnrollment`. */
  hasEnrollmentChanged(): Promise<boolean>;
  /** Shows the biometric prompt. False if it is dismissed or fails. */
  authenticateUser(title: string, cancelLabel: string): Promise<boolean>;
}

/** Null on iOS, where the keychain itself makes both checks. */
export default TurboModuleRegistry.get<Spec>('BiometricGuardAndroid');
