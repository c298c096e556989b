export const more = {
  department: {
    chats_one: '{{count}} chat waiting',
    chats_other: '{{count}} chats waiting',
    calls_one: '{{count}} call to return',
    calls_other: '{{count}} calls to return',
    leads_one: '{{count}} untouched lead',
    leads_other: '{{count}} untouched leads',
  },
  inbox: { none: 'Your company’s shared mailbox', latestAt: 'Latest at {{time}}', latestOn: 'Latest on {{date}}' },
  appearance: { system: 'System appearance', light: 'Light appearance', dark: 'Dark appearance' },
  ownExtension: {
    registered: 'Extension {{number}} is registered',
    linked: 'Extension {{number}} isn’t registered yet',
    offline: 'Extension {{number}} is offline',
    unlinked: 'Extension {{number}} is unlinked',
  },
  extensions: {
    title: 'Extensions',
    caption: 'Every extension and its live status',
    subtitle: 'Managed in the web panel',
    empty: { title: 'No extensions yet', message: 'Create them in the web panel.' },
    notAdmin: { title: 'This screen is for admins', message: 'Your own extension’s status is in Settings.' },
  },
} as const;
