import { ApiError } from '@orilla/contract/errors';
import { parsePhone } from '@orilla/contract/phone';
import axios, { type AxiosError } from 'axios';
import type { Settings } from '../../settings';
import { parseRailSettings } from '../parseRailSettings';
import { smsSettingsSchema } from './settings';
import type { SmsRail } from './SmsRail';

const TIMEOUT_MS = 8000;
/** The ASCII characters of the GSM 03.38 basic alphabet. */
const GSM_TEXT_PATTERN = /^[\n -Z_a-z]*$/;
const CODINGS = { gsm: 0, ucs2: 2 };

/** Returns undefined without settings. A text counts as sent once Kannel has queued it. */
export function createKannelSmsRail(
  allSettings: Settings,
): SmsRail | undefined {
  const settings = parseRailSettings(smsSettingsSchema, allSettings);
  if (!settings) {
    return undefined;
  }
  return {
    async sendSms(to, text) {
      const country = parsePhone(to)?.country;
      if (!country || !settings.SMS_COUNTRIES.includes(country)) {
        throw new ApiError(
          'phone_country_unsupported',
          "Texts are not sent to this number's country",
        );
      }
      await axios
        .get(settings.KANNEL_URL, {
          params: {
            username: settings.KANNEL_USERNAME,
            password: settings.KANNEL_PASSWORD,
            from: settings.SMS_FROM,
            to,
            text,
            charset: 'UTF-8',
            coding: GSM_TEXT_PATTERN.test(text) ? CODINGS.gsm : CODINGS.ucs2,
          },
          validateStatus: status => status === 202,
          signal: AbortSignal.timeout(TIMEOUT_MS),
          maxRedirects: 0,
          proxy: false,
        })
        .catch(({ code, message }: AxiosError) => {
          // The original error holds the request, with the password and the text.
          throw Object.assign(
            new Error(`Kannel did not accept the text: ${message}`),
            { code },
          );
        });
    },
  };
}
