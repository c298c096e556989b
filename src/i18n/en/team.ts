export const team = {
  title: 'Team',
  views: { label: 'Show', threads: 'Messages', members: 'Members' },
  unnamed: { user: 'Teammate', department: 'Department' },
  caption: {
    none: 'Message or call a teammate',
    available_one: '{{availableCount}} of {{count}} favourite available',
    available_other: '{{availableCount}} of {{count}} favourites available',
  },
  favorites: {
    title: 'Quick dial',
    choose: 'Add a favourite',
    hint: 'Tap a teammate’s star to add them to quick dial.',
    add: 'Add {{name}} to favourites',
    remove: 'Remove {{name}} from favourites',
    full: 'Quick dial holds {{maxCount}} favourites. Remove one to add another.',
  },
  members: {
    call: 'Call {{name}}',
    openHint: 'Opens your conversation',
    noExtension: '{{name}} has no extension yet. Send a message instead.',
    emptyTitle: 'No teammates yet',
    emptyMessage: 'People appear here when your admin adds them in the web panel.',
  },
  threads: {
    emptyTitle: 'No conversations yet',
    emptyMessage: 'Your conversations with teammates appear here.',
    start: 'Message a teammate',
  },
  thread: {
    emptyTitle: 'No messages yet',
    emptyMessage: {
      user: 'Write the first one. Only the two of you can read it.',
      department: 'Write the first one. Everyone in the department can read it.',
    },
    departmentAudience: 'Everyone in the department',
    formerTeammate: 'No longer on the team',
    recipientLeft: '{{name}} is no longer on the team and can’t get messages.',
    offline: 'You’re offline. You can send when you reconnect.',
  },
  noSelection: { title: 'Choose a conversation', message: 'Pick a department or a teammate to write to.' },
  missing: { title: 'This conversation doesn’t exist', message: 'Start one from the member list in Team.' },
  notMember: { title: 'You’re not in this conversation', message: 'Only its current members can read it.' },
} as const;
