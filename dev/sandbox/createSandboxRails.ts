import type { ServerContext } from '../../server/src/context';
import { createPartnerRails } from '../../server/src/rails/partner/createPartnerRails';
import type { Rails } from '../../server/src/rails/Rails';

/** The partner's rails are the production adapters; the others are stand-ins. */
export function createSandboxRails(context: ServerContext): Partial<Rails> {
  return createPartnerRails(context.settings, context.logger);
}
