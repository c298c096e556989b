export const settings = {
  title: 'Settings',
  extension: 'Extension',
  department_one: 'Department',
  department_other: 'Departments',
  noDepartment: 'None',
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  notifications: {
    title: 'Notifications',
    callsOff: 'With Calls off, this phone doesn’t ring: calls go to your next teammate.',
    offShift: 'You’re off shift, so every alert is silenced.',
    suspended:
      'An iPhone or iPad neither rings nor alerts once iOS suspends Ahize. Keep the app open to get calls and chats. Follow-up reminders still arrive.',
  },
  unlink: {
    title: 'Unlink this device',
    confirmTitle: 'Unlink this device?',
    confirmMessage:
      'Your extension stops ringing here, and saved data and drafts are erased from this phone. To link it again, you need a new code from the web panel.',
    confirm: 'Unlink',
    failed: 'This device is still linked. {{cause}}',
  },
  sign_out: {
    title: 'Sign out',
    confirmTitle: 'Sign out?',
    confirmMessage:
      'Your extension goes offline, and saved data and drafts are erased from this phone. To sign in again, you need a new code from the web panel.',
    confirm: 'Sign out',
    failed: 'You’re still signed in. {{cause}}',
  },
  unsentEdits_one: '1 change hasn’t been sent yet and will be lost.',
  unsentEdits_other: '{{count}} changes haven’t been sent yet and will be lost.',
  unsentMessages_one: '1 message hasn’t been sent yet and will be lost.',
  unsentMessages_other: '{{count}} messages haven’t been sent yet and will be lost.',
  version: 'Ahize · Version {{version}}',
} as const;
