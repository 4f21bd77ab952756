import type { Locale } from '@orilla/contract/common';

interface Holder {
  name: string;
  birthDate: string;
  openingDate: string;
}

const en = {
  title: 'Balance letter',
  salutation: 'To whom it may concern',
  formatConfirmation: ({ name, birthDate, openingDate }: Holder) =>
    `We confirm that ${name}, born on ${birthDate}, has held an account with Orilla since ${openingDate}. We have verified the holder’s identity against their passport. When this letter was issued, the account had the following available balances.`,
  availableBalance: 'Available balance',
  total: 'Total in euros',
  note: 'Available balances leave out money reserved for pending payments. Values in euros use Orilla’s exchange rates at the time of issue.',
  closing:
    'We issue this letter at the holder’s request. It is produced electronically and carries no signature.',
  verifyHeading: 'Check that this letter is genuine',
  formatVerifyMessage: (expiryDate: string) =>
    `Scan the code or open the address below by ${expiryDate}. Orilla’s page must show the same name, reference and balances.`,
  page: {
    title: 'Orilla issued this letter',
    message:
      'The letter is genuine if its name, reference and balances match the ones below.',
    note: 'These are the available balances at the time of issue. They may have changed since.',
  },
};

export const LETTER_TEXT: Record<Locale, typeof en> = {
  en,
  es: {
    title: 'Certificado de saldo',
    salutation: 'A quien corresponda',
    formatConfirmation: ({ name, birthDate, openingDate }) =>
      `Certificamos que ${name}, con fecha de nacimiento ${birthDate}, es titular de una cuenta en Orilla desde el ${openingDate}. Hemos verificado su identidad con su pasaporte. Al emitirse este certificado, la cuenta tenía los siguientes saldos disponibles.`,
    availableBalance: 'Saldo disponible',
    total: 'Total en euros',
    note: 'Los saldos disponibles no incluyen el dinero reservado para pagos pendientes. Los valores en euros usan los tipos de cambio de Orilla en el momento de la emisión.',
    closing:
      'Emitimos este certificado a solicitud de su titular. Se genera electrónicamente y no lleva firma.',
    verifyHeading: 'Cómo comprobar que este certificado es auténtico',
    formatVerifyMessage: expiryDate =>
      `Hasta el ${expiryDate}, el código y la dirección siguiente abren una página de Orilla, que debe mostrar el mismo nombre, la misma referencia y los mismos saldos.`,
    page: {
      title: 'Orilla emitió este certificado',
      message:
        'El certificado es auténtico si su nombre, su referencia y sus saldos coinciden con los de abajo.',
      note: 'Son los saldos disponibles en el momento de la emisión. Pueden haber cambiado desde entonces.',
    },
  },
};
