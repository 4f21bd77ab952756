export interface SmsRail {
  /** `to` is an E.164 number. */
  sendSms(to: string, text: string): Promise<void>;
}
