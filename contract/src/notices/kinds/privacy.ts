import { defineNotice } from '../defineNotice';

export const privacyNotices = {
  data_exported: defineNotice({
    tone: 'info',
    channels: ['mail'],
    getTarget: () => ({ name: 'Security', params: undefined }),
    text: {
      en: () => ({
        title: 'A copy of your data was requested',
        body: 'If it wasn’t you, change your PIN now.',
      }),
      es: () => ({
        title: 'Se pidió una copia de tus datos',
        body: 'Si no fuiste tú, cambia tu PIN ahora.',
      }),
    },
  }),
  deletion_scheduled: defineNotice<{ erasureDueAt: string }>({
    tone: 'warning',
    channels: ['mail'],
    getTarget: () => ({ name: 'DeleteAccount', params: undefined }),
    text: {
      en: ({ erasureDueAt }, { formatDateTime }) => ({
        title: 'Your account will be deleted',
        body: `We’ll erase your data: ${formatDateTime(erasureDueAt)}. To stop this, sign in before then and choose “Keep my account”.`,
      }),
      es: ({ erasureDueAt }, { formatDateTime }) => ({
        title: 'Tu cuenta se va a eliminar',
        body: `Borraremos tus datos: ${formatDateTime(erasureDueAt)}. Para evitarlo, inicia sesión antes y elige “Conservar mi cuenta”.`,
      }),
    },
  }),
  deletion_withdrawn: defineNotice({
    tone: 'success',
    channels: ['mail'],
    text: {
      en: () => ({
        title: 'Your account stays open',
        body: 'The deletion was cancelled. If you had cards or an IBAN, you can get new ones in the app.',
      }),
      es: () => ({
        title: 'Tu cuenta sigue abierta',
        body: 'Se canceló la eliminación. Si tenías tarjetas o un IBAN, puedes pedir otros en la app.',
      }),
    },
  }),
  deletion_stopped: defineNotice({
    tone: 'warning',
    channels: ['toast', 'mail'],
    getTarget: () => ({ name: 'DeleteAccount', params: undefined }),
    text: {
      en: () => ({
        title: 'We haven’t deleted your account',
        body: 'It isn’t empty any more. Sign in to see what’s left, then confirm the deletion again.',
      }),
      es: () => ({
        title: 'No eliminamos tu cuenta',
        body: 'Ya no está vacía. Inicia sesión para ver qué queda y vuelve a confirmar la eliminación.',
      }),
    },
  }),
};
