import { getUnixTime } from 'date-fns/getUnixTime';
import { Webhook } from 'standardwebhooks';

/** `sentAt` is the system's time by default, because the verifying library reads no other clock. */
export function signPartnerEvent(
  secret: string,
  { id, type, data }: { id: string; type: string; data: unknown },
  sentAt = new Date(),
): { body: string; headers: Record<string, string> } {
  const body = JSON.stringify({ type, data });
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(getUnixTime(sentAt)),
      'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
    },
  };
}
