import { defineNotice } from '../defineNotice';

export const supportNotices = {
  // The reply itself stays in the app, because a mailbox alone must reveal nothing.
  ticket_answered: defineNotice<{ ticketId: string }>({
    tone: 'info',
    channels: ['toast', 'mail'],
    getTarget: ({ ticketId }) => ({ name: 'Ticket', params: { ticketId } }),
    text: {
      en: () => ({
        title: 'Support replied',
        body: 'Read our answer in the app.',
      }),
      es: () => ({
        title: 'Soporte te respondió',
        body: 'Lee nuestra respuesta en la app.',
      }),
    },
  }),
};
