import type { SecretParam } from 'firebase-functions/params';
import type { ApiScope } from './apiKeys';
import type { ActionHandler } from './callable';
import type { Route } from './route';

export interface MembershipLoss {
  companyId: string;
  userId: string;
  /** The departments that the user has left. */
  departmentIds: string[];
  /** True when the user has left the company. */
  isRemoved: boolean;
}

export type SharedFunctionName = ApiScope | 'app' | 'mail' | 'sweep';

/** What one subject adds to the shared Functions. */
export interface ServerModule {
  routes?: Partial<Record<ApiScope, Route[]>>;
  actions?: ActionHandler[];
  /** The secrets that the subject's code reads in each shared Function. */
  secrets?: Partial<Record<SharedFunctionName, SecretParam[]>>;
  /** Runs once a minute, across all companies. */
  sweep?(now: number): Promise<void>;
  /** Frees what a user owned. Must be idempotent. */
  releaseOwnership?(loss: MembershipLoss): Promise<void>;
}
