import { calendar } from './calendar';
import { calls } from './calls';
import { chats } from './chats';
import { common } from './common';
import { customers } from './customers';
import { department } from './department';
import { inbox } from './inbox';
import { leads } from './leads';
import { link } from './link';
import { more } from './more';
import { notifications } from './notifications';
import { phone } from './phone';
import { search } from './search';
import { settings } from './settings';
import { team } from './team';
import { traffic } from './traffic';
import { widgets } from './widgets';

export const fr = {
  calendar,
  calls,
  chats,
  common,
  customers,
  department,
  inbox,
  leads,
  link,
  more,
  notifications,
  phone,
  search,
  settings,
  team,
  traffic,
  widgets,
};
