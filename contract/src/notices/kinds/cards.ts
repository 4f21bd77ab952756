import { defineNotice, type NoticeTarget } from '../defineNotice';

function getCardsTarget({ cardId }: { cardId?: string }): NoticeTarget {
  return {
    name: 'Tabs',
    params: { screen: 'Cards', params: { cardId } },
    pop: true,
  };
}

// A mailbox alone must reveal no card data, so no text names a card.
export const cardNotices = {
  card_shipped: defineNotice<{ cardId: string }>({
    tone: 'success',
    channels: ['toast', 'mail'],
    getTarget: getCardsTarget,
    text: {
      en: () => ({
        title: 'Your card is on its way',
        body: 'Activate it in the app when it arrives.',
      }),
      es: () => ({
        title: 'Tu tarjeta está en camino',
        body: 'Actívala en la app cuando llegue.',
      }),
    },
  }),
  cards_frozen: defineNotice({
    tone: 'warning',
    channels: ['toast'],
    getTarget: getCardsTarget,
    text: {
      en: () => ({
        title: 'Your cards are frozen',
        body: 'They decline every payment until you unfreeze them with your PIN.',
      }),
      es: () => ({
        title: 'Tus tarjetas están congeladas',
        body: 'Rechazarán todos los pagos hasta que las descongeles con tu PIN.',
      }),
    },
  }),
  card_blocked: defineNotice<{ cardId: string }>({
    tone: 'warning',
    channels: ['toast', 'mail'],
    getTarget: getCardsTarget,
    text: {
      en: () => ({
        title: 'We froze your card',
        body: 'Your funds are safe. Contact support to use it again.',
      }),
      es: () => ({
        title: 'Congelamos tu tarjeta',
        body: 'Tus fondos están seguros. Contacta a soporte para volver a usarla.',
      }),
    },
  }),
  card_unblocked: defineNotice<{ cardId: string }>({
    tone: 'info',
    channels: ['toast', 'mail'],
    getTarget: getCardsTarget,
    text: {
      en: () => ({
        title: 'You can use your card again',
        body: 'Unfreeze it in the app when you’re ready.',
      }),
      es: () => ({
        title: 'Ya puedes volver a usar tu tarjeta',
        body: 'Descongélala en la app cuando quieras.',
      }),
    },
  }),
};
