import { formatISO } from 'date-fns/formatISO';
import { uuidv7 } from 'uuidv7';
import { insertFile } from '../../server/src/rails/sepa/files/fileRecords';
import { importFile } from '../../server/src/rails/sepa/files/importFile';
import { buildNotification, type EntryInput } from '../bankMessages';
import { deriveIban } from '../sandbox/accountNumbers';
import type { SampleAction, SampleHistory } from './SampleEvent';

function importNotification(entry: EntryInput): SampleAction {
  return async ({ server }) => {
    const fileId = uuidv7();
    const date = formatISO(server.clock.now(), { representation: 'date' });
    await insertFile(server, {
      id: fileId,
      name: `camt054-${date}.xml`,
      status: 'queued',
      content: buildNotification({
        id: date,
        iban: deriveIban('collection'),
        date,
        entries: [{ ...entry, bankReference: `SNDB-${date}` }],
      }),
    });
    await importFile(server, { fileId });
  };
}

/** Leaves a transfer without a reference, and a bank fee, for staff to resolve. */
export const BANK_HISTORY: SampleHistory = {
  lucia: [
    [
      6,
      importNotification({
        amount: '-12.50',
        remittance: 'Monthly account fee',
      }),
    ],
    [
      2,
      importNotification({
        amount: '340.00',
        debtorName: 'Estudio Ejemplo SL',
        debtorIban: deriveIban('Estudio Ejemplo SL'),
        remittance: 'Factura 14 Lucia',
      }),
    ],
  ],
};
