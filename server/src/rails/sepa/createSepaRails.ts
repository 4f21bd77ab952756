import type { RailDependencies } from '../../createContext';
import { parseRailSettings } from '../parseRailSettings';
import type { Rails } from '../Rails';
import { createSftpBankServer } from './createSftpBankServer';
import { createSepaPayoutRail } from './payouts/createSepaPayoutRail';
import { sepaBalanceRail } from './sepaBalanceRail';
import { sepaSettingsSchema } from './settings';

/** Returns the rails that the operator's euro bank serves, or none if it has no settings. */
export function createSepaRails(
  dependencies: RailDependencies,
): Partial<Rails> {
  const settings = parseRailSettings(sepaSettingsSchema, dependencies.settings);
  if (!settings) {
    return {};
  }
  return {
    collectionAccount: {
      holderName: settings.SEPA_ACCOUNT_NAME,
      iban: settings.SEPA_IBAN,
      bic: settings.SEPA_BIC,
    },
    balances: { SEPA: sepaBalanceRail },
    payouts: { SEPA: createSepaPayoutRail(dependencies) },
    bankServer: createSftpBankServer(
      {
        url: settings.SEPA_SFTP_URL,
        privateKey: settings.SEPA_SFTP_PRIVATE_KEY,
        hostKey: settings.SEPA_SFTP_HOST_KEY,
        uploadDirectory: settings.SEPA_UPLOAD_DIRECTORY,
        downloadDirectory: settings.SEPA_DOWNLOAD_DIRECTORY,
      },
      dependencies.logger,
    ),
  };
}
