import { partnerCardRoutes } from '@orilla/contract/partner/cards';
import type { CardRail } from '../cards/CardRail';
import type { PartnerClient } from './PartnerClient';

export function createPartnerCardRail(partner: PartnerClient): CardRail {
  const { issueCard, cancelCard, getDetails, getPin } = partnerCardRoutes;
  return {
    issueCard: body => partner.request(issueCard, { body }),
    cancelCard: id => partner.request(cancelCard, { params: { id } }),
    getDetails: id => partner.request(getDetails, { params: { id } }),
    getPin: id => partner.request(getPin, { params: { id } }),
  };
}
