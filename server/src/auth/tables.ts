import type { SessionStage } from '@orilla/contract/auth';
import type { Generated } from 'kysely';

export interface PinsTable {
  profileId: string;
  hash: string;
  failureCount: Generated<number>;
  lockCount: Generated<number>;
  signInFailureCount: Generated<number>;
}

export interface SessionsTable {
  id: string;
  email: string;
  profileId: string | null;
  stage: SessionStage;
  tokenHash: Buffer;
  tokenExpiresAt: Date;
  refreshFamilyHash: Buffer;
  refreshTokenHash: Buffer;
  previousRefreshTokenHash: Buffer | null;
  deviceName: string | null;
  deviceSecretHash: Buffer | null;
  verifiedPhone: string | null;
  createdAt: Date;
  refreshedAt: Date;
  lastUsedAt: Generated<Date>;
}

export interface OneTimeCodesTable {
  key: Buffer;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Date;
}

export interface RateLimitsTable {
  key: Buffer;
  useCount: number;
  expiresAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    pins: PinsTable;
    sessions: SessionsTable;
    oneTimeCodes: OneTimeCodesTable;
    rateLimits: RateLimitsTable;
  }
}
