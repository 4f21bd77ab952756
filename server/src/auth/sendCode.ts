import type { CodeChannel, CodeDelivery } from '@orilla/contract/auth';
import type { Locale } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import { secondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../context';
import type { Rails } from '../rails/Rails';
import {
  renderCodeMail,
  renderCodeSms,
  type CodeMessage,
} from './codeMessages';
import { consumeRateLimit } from './consumeRateLimit';
import { issueCode, type CodeTarget } from './oneTimeCodes';

export interface CodeRequest extends CodeTarget {
  channel: CodeChannel;
  locale: Locale;
  /** From `getCallerAddress`. */
  callerAddress: string;
}

const RESEND_AFTER_SECONDS = 30;

function getSender(
  { mail, sms }: Rails,
  channel: CodeChannel,
): (message: CodeMessage) => Promise<void> {
  if (channel === 'mail') {
    return message => mail.sendMail(renderCodeMail(message));
  }
  if (!sms) {
    throw new ApiError('rail_unavailable', 'No SMS gateway is configured');
  }
  return message => sms.sendSms(message.recipient, renderCodeSms(message));
}

async function consumeCodeLimits(
  context: ServerContext,
  { callerAddress, recipient, scope }: CodeRequest,
): Promise<void> {
  const { CODES_PER_CALLER_PER_HOUR, CODES_PER_RECIPIENT_PER_HOUR } =
    context.settings;
  const consumeLimit = (
    name: string,
    subject: string,
    maxCount: number,
  ): Promise<void> =>
    consumeRateLimit(context, {
      name,
      subject,
      maxCount,
      windowSeconds: secondsInHour,
    });

  await consumeLimit(
    'codes per caller',
    callerAddress,
    CODES_PER_CALLER_PER_HOUR,
  );
  // One session must not be able to text many different numbers.
  if (scope) {
    await consumeLimit('codes per scope', scope, CODES_PER_RECIPIENT_PER_HOUR);
  }
  await consumeLimit(
    'codes per recipient',
    recipient,
    CODES_PER_RECIPIENT_PER_HOUR,
  );
}

/** Sends within the request: a job would have to store the code in its payload. */
export async function sendCode(
  context: ServerContext,
  request: CodeRequest,
): Promise<CodeDelivery> {
  const sendMessage = getSender(context.rails, request.channel);
  await consumeCodeLimits(context, request);
  const code = await issueCode(context, request);
  try {
    await sendMessage({ ...request, code });
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    // A gateway's error message can quote the recipient and the text.
    const { code: errorCode } = error as NodeJS.ErrnoException;
    context.logger.error(
      { channel: request.channel, errorCode },
      'Failed to send a code',
    );
    throw new ApiError(
      'code_undeliverable',
      `The ${request.channel} gateway did not accept the code`,
    );
  }
  return { resendAfterSeconds: RESEND_AFTER_SECONDS };
}
