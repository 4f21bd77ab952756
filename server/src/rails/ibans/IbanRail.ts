import type { IbanRequest } from '@orilla/contract/partner/ibans';

export interface IbanRail {
  /** Safe to repeat. The outcome arrives later, as an `iban.settled` event. */
  requestIban(request: IbanRequest): Promise<unknown>;
  /** Safe to repeat, and to send before the request with this id has arrived. */
  closeIban(id: string): Promise<unknown>;
}
