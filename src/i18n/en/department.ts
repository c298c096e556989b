export const department = {
  title: 'Department',
  reassign: 'Reassign {{name}}',
  chats: { title: 'Waiting chats', empty: 'No visitor is waiting.' },
  calls: { title: 'Calls to return', empty: 'Nobody is waiting for a call.' },
  leads: { title: 'Untouched leads', empty: 'No lead is waiting for a first contact.' },
  members: { title: 'Who is free', empty: 'You’re this department’s only member.' },
  notManager: {
    title: 'This screen is for managers',
    message: 'Your department’s work is in the Calls, Chats and Leads tabs.',
  },
  noDepartment: { title: 'You’re in no department', message: 'Your admin can add you to one in the web panel.' },
} as const;
