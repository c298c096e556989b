export const search = {
  placeholder: 'Name, company or number',
  prompt: { title: 'Find anyone', message: 'Search customers, leads, open chats and teammates.' },
  openChats: 'Open chats',
  teammates: 'Teammates',
  offline: 'Searching only what’s saved on this phone.',
  noOfflineMatch: 'Nothing saved on this phone matches. Reconnect to search everything.',
  truncated: 'There may be more. Type more of the name to narrow the search.',
} as const;
