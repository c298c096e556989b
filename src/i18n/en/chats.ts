export const chats = {
  thread: {
    sending: 'Sending…',
    sent: 'Sent',
    failed: 'Not sent',
    deleteTitle: 'Delete what wasn’t sent?',
    deleteMessage: 'It is only on this phone, and can’t be brought back.',
    earlierMessages: 'Earlier messages',
    jumpToLatest: 'Jump to the latest message',
    newMessages_one: '{{count}} new message',
    newMessages_other: '{{count}} new messages',
    messageOptions: 'Message',
    openLink: 'Open link',
  },
} as const;
