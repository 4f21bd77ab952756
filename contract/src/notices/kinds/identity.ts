import { defineNotice } from '../defineNotice';

export const identityNotices = {
  identity_approved: defineNotice({
    tone: 'success',
    channels: ['toast', 'mail'],
    getTarget: () => ({ name: 'Identity', params: undefined }),
    text: {
      en: () => ({
        title: 'Identity verified',
        body: 'The limit for unverified accounts no longer applies to you.',
      }),
      es: () => ({
        title: 'Identidad verificada',
        body: 'Ya no tienes el límite de las cuentas sin verificar.',
      }),
    },
  }),
  identity_rejected: defineNotice({
    tone: 'warning',
    channels: ['toast', 'mail'],
    getTarget: () => ({ name: 'Identity', params: undefined }),
    text: {
      en: () => ({
        title: 'Your identity check needs another try',
        body: 'See what went wrong and send new photos from the app.',
      }),
      es: () => ({
        title: 'Hay que repetir tu verificación',
        body: 'Mira qué falló y envía fotos nuevas desde la app.',
      }),
    },
  }),
  details_corrected: defineNotice({
    tone: 'info',
    channels: ['toast', 'mail'],
    getTarget: () => ({ name: 'Profile', params: undefined }),
    text: {
      en: () => ({
        title: 'We corrected your personal details',
        body: 'Check them in the app. If you didn’t ask for this, contact support.',
      }),
      es: () => ({
        title: 'Corregimos tus datos personales',
        body: 'Revísalos en la app. Si no lo pediste, escribe a soporte.',
      }),
    },
  }),
  iban_issued: defineNotice({
    tone: 'success',
    channels: ['toast', 'mail'],
    getTarget: () => ({ name: 'Iban', params: undefined }),
    text: {
      en: () => ({
        title: 'Your IBAN is ready',
        body: 'You can now receive euros in your own name.',
      }),
      es: () => ({
        title: 'Tu IBAN está listo',
        body: 'Ya puedes recibir euros a tu nombre.',
      }),
    },
  }),
  iban_declined: defineNotice({
    tone: 'warning',
    channels: ['toast', 'mail'],
    getTarget: () => ({ name: 'Iban', params: undefined }),
    text: {
      en: () => ({
        title: 'We couldn’t open your IBAN',
        body: 'Our partner bank declined the request. You can still deposit euros with your reference.',
      }),
      es: () => ({
        title: 'No pudimos abrir tu IBAN',
        body: 'Nuestro banco asociado rechazó la solicitud. Puedes seguir depositando euros con tu referencia.',
      }),
    },
  }),
};
