import { analysisStandIn } from './analysis/standIn';
import { filesStandIn } from './files/standIn';
import { mailStandIn } from './mail/standIn';
import { pbxStandIn } from './pbx/standIn';
import type { StandIn } from './standIn';
import { trafficStandIn } from './traffic/standIn';
import { websiteStandIn } from './website/standIn';

export const STAND_INS: StandIn[] = [
  pbxStandIn,
  filesStandIn,
  analysisStandIn,
  mailStandIn,
  websiteStandIn,
  trafficStandIn,
];
