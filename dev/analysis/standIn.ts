import type { StandIn } from '../standIn';

export const analysisStandIn: StandIn = {};
