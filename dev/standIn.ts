import type { Router } from 'express';
import type { CompanyCredentials } from '@functions/panel/createCompany';

/** A local server that speaks the protocol of one outside system. */
export interface StandIn {
  ports?: number[];
  /** The deployment settings and secrets that point the Functions at this stand-in. */
  functionSettings?: Record<string, string>;
  functionSecrets?: Record<string, string>;
  /** Mounted at the root of the dev panel's server, after its JSON body parser. */
  router?: Router;
  /** Starts listening, and returns the function that stops it. */
  start?(): Promise<() => Promise<void>>;
  /** Connects a new company to this stand-in. */
  configureCompany?(company: CompanyCredentials): Promise<void>;
}
