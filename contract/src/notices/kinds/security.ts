import { defineNotice, type NoticeDefinition } from '../defineNotice';

interface DelayedChange {
  effectiveAt: string;
  lockPageUrl: string;
}

const UNRECOGNISED_CHANGE = {
  en: 'If it wasn’t you, use your lock code or choose “Recover my account” in the app.',
  es: 'Si no fuiste tú, usa tu código de bloqueo o elige “Recuperar mi cuenta” en la app.',
};

const CANCELLATION_ADVICE = {
  en: 'If you didn’t ask for it, cancel it in the app with your current PIN, or enter your lock code at',
  es: 'Si no lo pediste, cancélalo en la app con tu PIN actual o ingresa tu código de bloqueo en',
};

function defineSecurityNotice<Params extends object = object>(
  tone: NoticeDefinition<Params>['tone'],
  text: NoticeDefinition<Params>['text'],
): NoticeDefinition<Params> {
  return {
    tone,
    channels: ['mail'],
    getTarget: () => ({ name: 'Security', params: undefined }),
    text,
  };
}

export const securityNotices = {
  sign_in_started: defineNotice<{ deviceName?: string }>({
    tone: 'warning',
    channels: ['toast', 'mail'],
    getTarget: () => ({ name: 'Devices', params: undefined }),
    text: {
      en: ({ deviceName = 'Unknown device' }) => ({
        title: 'Sign-in on a new device',
        body: `Your emailed code was entered on “${deviceName}”. If it wasn’t you, sign that device out in the app and change your email password.`,
      }),
      es: ({ deviceName = 'Dispositivo desconocido' }) => ({
        title: 'Inicio de sesión en otro dispositivo',
        body: `El código de tu correo se ingresó en “${deviceName}”. Si no fuiste tú, cierra esa sesión en la app y cambia la contraseña de tu correo.`,
      }),
    },
  }),
  pin_locked: defineSecurityNotice('warning', {
    en: () => ({
      title: 'Too many wrong PINs',
      body: 'We paused your account for a few minutes. If it wasn’t you, check your devices in the app.',
    }),
    es: () => ({
      title: 'Demasiados PIN incorrectos',
      body: 'Pausamos tu cuenta por unos minutos. Si no fuiste tú, revisa tus dispositivos en la app.',
    }),
  }),
  pin_changed: defineSecurityNotice('info', {
    en: () => ({ title: 'Your PIN was changed', body: UNRECOGNISED_CHANGE.en }),
    es: () => ({ title: 'Se cambió tu PIN', body: UNRECOGNISED_CHANGE.es }),
  }),
  phone_changed: defineSecurityNotice('info', {
    en: () => ({
      title: 'Your phone number was changed',
      body: UNRECOGNISED_CHANGE.en,
    }),
    es: () => ({
      title: 'Se cambió tu número de teléfono',
      body: UNRECOGNISED_CHANGE.es,
    }),
  }),
  email_changed: defineSecurityNotice('info', {
    en: () => ({
      title: 'Your email was changed',
      body: UNRECOGNISED_CHANGE.en,
    }),
    es: () => ({ title: 'Se cambió tu correo', body: UNRECOGNISED_CHANGE.es }),
  }),
  lock_code_created: defineSecurityNotice('info', {
    en: () => ({
      title: 'You have a new lock code',
      body: 'Any earlier code no longer works. If it wasn’t you, change your PIN and create another.',
    }),
    es: () => ({
      title: 'Tienes un nuevo código de bloqueo',
      body: 'Los anteriores ya no sirven. Si no fuiste tú, cambia tu PIN y crea otro.',
    }),
  }),
  account_locked: defineSecurityNotice('warning', {
    en: () => ({
      title: 'Your account was locked',
      body: 'Your lock code was used, so no money can leave. To get back in, choose “Recover my account” in the app.',
    }),
    es: () => ({
      title: 'Se bloqueó tu cuenta',
      body: 'Se usó tu código de bloqueo y no puede salir dinero. Para volver a entrar, elige “Recuperar mi cuenta” en la app.',
    }),
  }),
  pin_reset_requested: defineSecurityNotice<DelayedChange>('warning', {
    en: ({ effectiveAt, lockPageUrl }, { formatDateTime }) => ({
      title: 'Your PIN will be reset',
      body: `The new PIN takes effect: ${formatDateTime(effectiveAt)}. ${CANCELLATION_ADVICE.en} ${lockPageUrl}`,
    }),
    es: ({ effectiveAt, lockPageUrl }, { formatDateTime }) => ({
      title: 'Tu PIN se va a restablecer',
      body: `El nuevo PIN se activa: ${formatDateTime(effectiveAt)}. ${CANCELLATION_ADVICE.es} ${lockPageUrl}`,
    }),
  }),
  pin_reset_cancelled: defineSecurityNotice('info', {
    en: () => ({
      title: 'The PIN reset was cancelled',
      body: 'The PIN chosen for it won’t take effect.',
    }),
    es: () => ({
      title: 'Se canceló el restablecimiento del PIN',
      body: 'El PIN que se eligió no se activará.',
    }),
  }),
  pin_reset_completed: defineSecurityNotice('success', {
    en: () => ({
      title: 'Your new PIN is ready',
      body: 'We signed out all your devices. Sign in again with the new PIN.',
    }),
    es: () => ({
      title: 'Tu nuevo PIN está listo',
      body: 'Cerramos la sesión en todos tus dispositivos. Vuelve a entrar con el nuevo PIN.',
    }),
  }),
  recovery_approved: defineSecurityNotice<DelayedChange>('warning', {
    en: ({ effectiveAt, lockPageUrl }, { formatDateTime }) => ({
      title: 'A recovery of your account was approved',
      body: `Your email, phone and PIN will be replaced: ${formatDateTime(effectiveAt)}. ${CANCELLATION_ADVICE.en} ${lockPageUrl}`,
    }),
    es: ({ effectiveAt, lockPageUrl }, { formatDateTime }) => ({
      title: 'Se aprobó una recuperación de tu cuenta',
      body: `Tu correo, teléfono y PIN se reemplazarán: ${formatDateTime(effectiveAt)}. ${CANCELLATION_ADVICE.es} ${lockPageUrl}`,
    }),
  }),
  recovery_cancelled: defineSecurityNotice('info', {
    en: () => ({
      title: 'The account recovery was cancelled',
      body: 'Nothing was changed. If you still need it, start again in the app.',
    }),
    es: () => ({
      title: 'Se canceló la recuperación de la cuenta',
      body: 'No se cambió nada. Si aún la necesitas, empieza de nuevo en la app.',
    }),
  }),
  recovery_completed: defineSecurityNotice('success', {
    en: () => ({
      title: 'Your account was recovered',
      body: 'Sign in with the email and PIN you chose. Then create a new lock code and unfreeze the cards you still have. Any home plan is paused until you resume it.',
    }),
    es: () => ({
      title: 'Se recuperó tu cuenta',
      body: 'Entra con el correo y el PIN que elegiste. Luego crea otro código de bloqueo y descongela las tarjetas que conserves. Si tienes un plan para casa, queda en pausa hasta que lo reanudes.',
    }),
  }),
};
