import type { FailureCause, SystemName } from '@civic/contract';

export interface SystemCall {
  system: SystemName;
  isSuccess: boolean;
  at: Date;
  /** Null for a success. */
  cause: FailureCause | null;
  /** The error's message. Empty for a success. */
  detail: string;
}

export interface SystemStatusTables {
  /** Each system's latest successful call and latest failed call, by any instance. */
  latestSystemCalls: SystemCall;
}
