import type { SessionStage } from '@orilla/contract/auth';

export interface Session {
  id: string;
  email: string;
  /** Null until onboarding has finished. */
  profileId: string | null;
  stage: SessionStage;
  deviceName?: string | null;
}

/** A session that may call `holder` routes. */
export interface HolderSession extends Session {
  profileId: string;
  stage: 'active';
}
