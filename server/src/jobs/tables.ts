export interface WorkerHeartbeatRow {
  poolId: string;
  seenAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    workerHeartbeats: WorkerHeartbeatRow;
  }
}
