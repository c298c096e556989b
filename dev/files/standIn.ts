import type { StandIn } from '../standIn';

export const filesStandIn: StandIn = {};
