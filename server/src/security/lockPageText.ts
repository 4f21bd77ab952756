import type { Locale } from '@orilla/contract/common';

const en = {
  form: {
    title: 'Lock your account',
    introduction:
      'Lost your phone? Enter the lock code you saved. Right away, we will:',
    effects: [
      'Sign out all your devices',
      'Freeze your cards and stop money from leaving',
      'Cancel any PIN reset or approved recovery',
    ],
    label: 'Lock code',
    error:
      'That code isn’t right. Check all 20 characters, and use the newest code you created.',
    warning:
      'To get back in you’ll need your passport and a few days. Money can still arrive meanwhile.',
    action: 'Lock my account',
    alternative:
      'No code? Sign in on another phone, then sign out the lost one in Account › Security › Devices.',
  },
  result: {
    title: 'Your account is locked',
    message:
      'Your devices are signed out, your cards are frozen and no money can leave. Your funds are safe.',
    heading: 'To get back in',
    steps: [
      'Install Orilla on a phone you trust.',
      'Choose “Recover my account” and show us your passport.',
      'We’ll email you when you can sign in.',
    ],
  },
};

const es: typeof en = {
  form: {
    title: 'Bloquea tu cuenta',
    introduction:
      '¿Perdiste tu teléfono? Ingresa el código de bloqueo que guardaste. Al instante vamos a:',
    effects: [
      'Cerrar la sesión en todos tus dispositivos',
      'Congelar tus tarjetas e impedir que salga dinero',
      'Cancelar cualquier restablecimiento del PIN o recuperación aprobada',
    ],
    label: 'Código de bloqueo',
    error:
      'Ese código no es correcto. Revisa los 20 caracteres y usa el último código que creaste.',
    warning:
      'Para volver a entrar necesitarás tu pasaporte y unos días. Mientras tanto puedes seguir recibiendo dinero.',
    action: 'Bloquear mi cuenta',
    alternative:
      '¿No tienes código? Entra desde otro teléfono y cierra la sesión del que perdiste en Cuenta › Seguridad › Dispositivos.',
  },
  result: {
    title: 'Tu cuenta está bloqueada',
    message:
      'Cerramos tus sesiones, congelamos tus tarjetas y no puede salir dinero. Tus fondos están seguros.',
    heading: 'Para volver a entrar',
    steps: [
      'Instala Orilla en un teléfono de confianza.',
      'Elige “Recuperar mi cuenta” y muéstranos tu pasaporte.',
      'Te avisaremos por correo cuando puedas entrar.',
    ],
  },
};

export const LOCK_PAGE_TEXT: Record<Locale, typeof en> = { en, es };
