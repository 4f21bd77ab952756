import { create } from 'zustand';
import {
  DEFAULT_PHONE_SETTINGS,
  type PhoneSettings,
} from '../../app/device/PhoneSettings';

/** Edited by the phone panel, and sent to the app by its frame. */
export const usePhoneStore = create<PhoneSettings>(
  () => DEFAULT_PHONE_SETTINGS,
);
