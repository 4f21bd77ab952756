import type { CodeChannel } from '@orilla/contract/auth';
import { pinResetRoutes } from '@orilla/contract/pinReset';
import { securityRoutes } from '@orilla/contract/security';
import { useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { hasErrorCode } from '../../services/hasErrorCode';
import { useCodeDelivery, type CodeDelivery } from '../auth/useCodeDelivery';
import { useApiMutation } from '../useApiMutation';

const NO_PROOFS: Record<CodeChannel, string> = { mail: '', sms: '' };

export interface PinReset {
  /** The channel whose code is needed next, or null once both are verified. */
  nextChannel: CodeChannel | null;
  delivery: CodeDelivery<CodeChannel>;
  error: Error | null;
  /** Set once the server has accepted the request. */
  effectiveAt: string | undefined;
  verifyCode(code: string, channel: CodeChannel): Promise<string>;
  saveProof(proof: string, channel: CodeChannel): void;
  requestReset(newPin: string): Promise<unknown>;
}

export function usePinReset(): PinReset {
  const api = useApi();
  const [proofs, setProofs] = useState(NO_PROOFS);
  const delivery = useCodeDelivery((channel: CodeChannel) =>
    api.request(pinResetRoutes.requestCode, { body: { channel } }),
  );
  const request = useApiMutation(pinResetRoutes.requestReset, {
    invalidates: [securityRoutes.getPendingChanges.path],
    onError(error) {
      if (hasErrorCode(error, 'proof_expired')) {
        setProofs(NO_PROOFS);
      }
    },
  });

  return {
    nextChannel:
      (['mail', 'sms'] as const).find(channel => !proofs[channel]) ?? null,
    delivery,
    error: delivery.error ?? request.error,
    effectiveAt: request.data?.effectiveAt,

    async verifyCode(code, channel) {
      const { proof } = await api.request(pinResetRoutes.verifyCode, {
        body: { channel, code },
      });
      return proof;
    },

    saveProof(proof, channel) {
      request.reset();
      setProofs({ ...proofs, [channel]: proof });
    },

    requestReset: newPin =>
      request.mutateAsync({
        body: { emailProof: proofs.mail, phoneProof: proofs.sms, newPin },
      }),
  };
}
