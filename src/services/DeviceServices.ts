import type { ComponentType, ReactNode, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BiometryKind = 'face' | 'fingerprint';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type BiometricResult =
  | { status: 'success'; secret: string }
  /** The prompt was dismissed or failed; the secret is still stored. */
  | { status: 'cancelled' }
  /** No secret is stored, or a change of enrolled biometrics erased it. */
  | { status: 'invalidated' };

/** Stores one secret that only a biometric prompt releases. */
export interface Biometrics {
  getBiometryKind(): Promise<BiometryKind | null>;
  /** Android shows the prompt, and rejects if it is dismissed. */
  storeSecret(secret: string, prompt: BiometricPrompt): Promise<void>;
  readSecret(prompt: BiometricPrompt): Promise<BiometricResult>;
  removeSecret(): Promise<void>;
}

/** `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  requestPermission(name: 'camera' | 'location'): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  /** Reads the position once. Rejects without the location permission or a reading. */
  getCoordinates(): Promise<Coordinates>;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface CropLabels {
  title: string;
  confirm: string;
  cancel: string;
}

/** A file as the platform's `FormData` takes it. */
export type FormFile = { uri: string; name: string; type: string } | Blob;

/** `pickImage` and `cropImage` resolve to a temporary file, or to null if the user cancels. */
export interface Images {
  pickImage(): Promise<LocalFile | null>;
  /** Crops to the shape of a passport page. */
  cropImage(image: LocalFile, labels: CropLabels): Promise<LocalFile | null>;
  toFormFile(image: LocalFile): Promise<FormFile>;
  /** Deletes a temporary file of the camera, the picker or the cropper. */
  deleteImage(image: LocalFile): void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal?: AbortSignal;
  onProgress?(byteCount: number): void;
}

/** Saves responses to temporary files, so that their size costs no memory. */
export interface Downloads {
  /** Saves the body whatever the HTTP status. Rejects if it does not arrive whole. */
  downloadFile(
    request: DownloadRequest,
  ): Promise<{ status: number; uri: string }>;
  readText(uri: string): Promise<string>;
  /** Deletes every downloaded file. */
  deleteFiles(): Promise<void>;
}

/** Dismissing the share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /** Shares a PNG; `fileName` has no extension. */
  shareViewAsImage(
    view: RefObject<View | null>,
    fileName: string,
  ): Promise<void>;
}

interface DeviceInfo {
  getModel(): string;
  getAppVersion(): string;
}

export interface CrashReporter {
  setProfileId(profileId: string | null): void;
  reportError(error: Error): void;
}

export interface GradientProps {
  colors: string[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DatePickerProps {
  /** Calendar dates as `YYYY-MM-DD`, free of any time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  label: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export interface CameraHandle {
  takePhoto(): Promise<LocalFile>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  style?: StyleProp<ViewStyle>;
  onError(error: Error): void;
}

export interface QrScannerProps {
  style?: StyleProp<ViewStyle>;
  onScan(text: string): void;
  onError(error: Error): void;
}

export interface CheckoutViewProps {
  url: string;
  returnUrl: string;
  /** Called with the full URL when the page navigates to `returnUrl`. */
  onReturn(url: string): void;
  onError(): void;
}

/** What the entry point hands to `App` for everything that needs native code. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  permissions: Permissions;
  geolocation: Geolocation;
  images: Images;
  downloads: Downloads;
  sharing: Sharing;
  deviceInfo: DeviceInfo;
  crashReporter: CrashReporter;
  Gradient: ComponentType<GradientProps>;
  /** A modal picker that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Mount `Camera` and `QrScanner` only after the camera permission is granted. */
  Camera: ComponentType<CameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
  CheckoutView: ComponentType<CheckoutViewProps>;
}
