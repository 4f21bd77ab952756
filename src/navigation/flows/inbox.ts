import InboxScreen from '../../screens/inbox/InboxScreen';
import type { FlowScreens } from '../types';

export type InboxParams = {
  Inbox: undefined;
};

export const inboxScreens: FlowScreens<InboxParams> = {
  Inbox: InboxScreen,
};
