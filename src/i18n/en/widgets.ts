export const widgets = {
  asOf: 'as of {{time}}',
  unlinked: 'Open Ahize to link this phone.',
  quickDial: { title: 'Team quick dial', empty: 'Star up to 4 teammates in Team.' },
  leads: { countLabel_one: 'New lead', countLabel_other: 'New leads', empty: 'New leads appear here.' },
  visitors: { title: 'Site visitors', live: 'On the site now', stale: 'Last count', empty: 'No traffic reported yet.' },
} as const;
