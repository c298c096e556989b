import type { StandIn } from '../standIn';

export const websiteStandIn: StandIn = {};
