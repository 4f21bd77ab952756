export interface UsernameRow {
  id: string;
  username: string;
  profileId: string | null;
  releasedAt: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    usernames: UsernameRow;
  }
}
