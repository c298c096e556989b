import type { StandIn } from '../standIn';

export const pbxStandIn: StandIn = {};
