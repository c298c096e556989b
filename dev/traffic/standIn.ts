import type { StandIn } from '../standIn';

export const trafficStandIn: StandIn = {};
