import { translate } from '@/i18n/i18n';
import type { WidgetContent } from './widgets';

/** Returns the widgets without any company data. */
export function buildUnlinkedWidgetContent(): WidgetContent {
  const frame = { timeText: '', notice: translate('widgets.unlinked') };
  return {
    QuickDial: { ...frame, title: translate('widgets.quickDial.title'), url: 'ahize://more/team', members: [] },
    Leads: {
      ...frame,
      title: translate('common.tabs.leads'),
      url: 'ahize://leads',
      countText: '',
      countLabel: '',
      leads: [],
    },
    Visitors: {
      ...frame,
      title: translate('widgets.visitors.title'),
      url: 'ahize://more/traffic',
      countText: '',
      status: { text: '', color: 'text' },
    },
  };
}
