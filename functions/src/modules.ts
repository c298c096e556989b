import { analysisModule } from './analysis/module';
import { calendarModule } from './calendar/module';
import { chatsModule } from './chats/module';
import { customersModule } from './customers/module';
import { filesModule } from './files/module';
import { leadsModule } from './leads/module';
import { mailModule } from './mail/module';
import { notificationsModule } from './notifications/module';
import { pbxModule } from './pbx/module';
import { siteModule } from './site/module';
import { teamModule } from './team/module';
import { trafficModule } from './traffic/module';
import type { ServerModule } from './core/serverModule';

export const SUBJECT_MODULES: ServerModule[] = [
  pbxModule,
  analysisModule,
  siteModule,
  chatsModule,
  filesModule,
  notificationsModule,
  leadsModule,
  customersModule,
  calendarModule,
  trafficModule,
  teamModule,
  mailModule,
];
