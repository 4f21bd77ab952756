import DeleteAccountScreen from '../../screens/privacy/DeleteAccountScreen';
import DownloadDataScreen from '../../screens/privacy/DownloadDataScreen';
import type { FlowScreens } from '../types';

export type PrivacyParams = {
  DownloadData: undefined;
  DeleteAccount: undefined;
};

export const privacyScreens: FlowScreens<PrivacyParams> = {
  DownloadData: DownloadDataScreen,
  DeleteAccount: DeleteAccountScreen,
};
