import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

const CHAT_FILE = {
  chatId: 'oliver',
  messageId: 'm1',
  fileName: 'quote.pdf',
  contentType: 'application/pdf',
  bytes: 10,
};
const CONTACT = {
  name: 'Elif Kaya',
  companyName: 'Kaya Ltd',
  phones: ['0555 000 11 22'],
  email: 'elif@customer.example',
};
const LEAD = { name: 'Elif Kaya', phone: '0555 000 11 22', email: 'elif@customer.example', message: 'Price?' };
const START = '2027-03-01T09:00:00Z';

export const EVENT_BODY = {
  title: 'Visit',
  start: START,
  end: '2027-03-01T10:00:00Z',
  assigneeId: 'deniz',
  customerId: 'ayse',
  ownerId: 'selin',
};

// A well-formed input for each action. The ids are those of the sample data.

/** These act only on the caller. */
const OWN_ACTION_INPUTS = {
  getServerTime: {},
  refreshToken: {},
  getSipAccount: {},
  endShift: {},
  endSession: { mode: 'sign_out' },
};

/** These name a record that the whole company shares. */
export const COMPANY_ACTION_INPUTS = {
  reassignCustomer: { customerId: 'ayse', ownerId: 'emre' },
  reconcileCustomer: { customerId: 'ayse' },
  listMailThreads: { beforeUid: 3 },
  readMailThread: { threadId: 'MQ' },
  sendMailReply: { replyId: randomUUID(), threadId: 'MQ', parentUid: 1, text: 'Hello' },
  getMailAttachmentLink: { mailbox: 'inbox', uid: 6, attachmentIndex: 0 },
};

/** These name a record of the sales department or of one of its members. */
export const SALES_ACTION_INPUTS = {
  reportTransfer: { callId: 'mert', consultationCallId: 'emre' },
  renewCall: { callId: 'mert' },
  leaveCall: { callId: 'mert' },
  claimCallBack: { callBackId: 'copy' },
  getRecordingLink: { callId: 'mert' },
  assignChat: { chatId: 'oliver', assigneeId: 'emre' },
  moveChat: { chatId: 'oliver', departmentId: 'support' },
  createChatUpload: CHAT_FILE,
  sendChatFile: CHAT_FILE,
  getChatFileLink: CHAT_FILE,
  reassignLead: { leadId: 'gokhan', assigneeId: 'emre' },
  reopenLead: { leadId: 'gokhan' },
  createLeadFromChat: { ...LEAD, chatId: 'oliver', leadId: 'from-chat' },
  convertLead: { leadId: 'lea', target: { kind: 'new', contact: CONTACT } },
  declineEvent: { eventId: 'visit' },
  openThread: { kind: 'department', id: 'wholesale' },
};

export const ACTION_INPUTS = { ...COMPANY_ACTION_INPUTS, ...SALES_ACTION_INPUTS, ...OWN_ACTION_INPUTS };

const CALL = { callId: 'call-1', extension: '101', from: '+905551112233', to: '+902125550100' };

/** A well-formed body for each route that takes one. */
export const ROUTE_BODIES = {
  'PATCH /v1/settings': {
    name: 'Lodos',
    defaultCountry: 'TR',
    timeZone: 'Europe/Istanbul',
    sip: { url: 'wss://pbx.example', domain: 'pbx.example' },
  },
  'PUT /v1/users/:id': {
    name: 'Ali',
    email: 'ali@lodos.example',
    role: 'agent',
    departmentIds: ['support'],
    language: 'tr',
    avatarUrl: null,
  },
  'PUT /v1/departments/:id': {
    name: 'Export',
    ringOrder: ['deniz'],
    ringTimeoutSec: 20,
    numbers: [],
    savedReplies: ['Hello'],
  },
  'PUT /v1/extensions/:id': { userId: 'mina', number: '300' },
  'PUT /v1/products/:id': {
    name: 'Desk',
    price: '10.00',
    currency: 'TRY',
    url: 'https://lodos.example/desk',
    imageUrl: null,
  },
  'PUT /v1/customers/:id': { ...CONTACT, ownerId: 'deniz', updatedAt: START },
  'POST /v1/customers/batch': { customers: [{ ...CONTACT, id: 'imported' }] },
  'PUT /v1/proposals/:id': { customerId: 'ayse', title: 'Chairs', amount: '10.00', currency: 'TRY', status: 'sent' },
  'PUT /v1/activities/:id': { customerId: 'ayse', type: 'note', text: 'Hello', at: START, userId: 'deniz' },
  'PUT /v1/events/:id': EVENT_BODY,
  'PUT /v1/traffic/:date': {
    visitors: 1,
    pageViews: 2,
    liveVisitors: 1,
    topPages: [{ path: '/', views: 2 }],
    departmentId: 'sales',
  },
  'PUT /v1/chats/:id': { departmentId: 'sales', visitorName: 'Elif', visitorPage: '/', status: 'bot' },
  'PUT /v1/chats/:id/messages/:messageId': { sender: 'visitor', body: 'Hello', productId: null },
  'PUT /v1/chats/:id/messages/:messageId/vote': { option: 0 },
  'POST /v1/chats/:id/uploads': CHAT_FILE,
  'PUT /v1/leads/:id': { ...LEAD, departmentId: 'sales', source: 'web_form', chatId: null },
  'POST /v1/next': { ...CALL, step: 0 },
  'POST /v1/started': { ...CALL, callId: 'call-2' },
  'POST /v1/answered': CALL,
  'POST /v1/ended': { callId: 'call-1', sipStatus: 486, cause: 17 },
  'POST /v1/credentials': { extension: '101' },
  'POST /v1/credentials/single': { id: '101' },
  'POST /v1/recordings': { callId: 'call-1', bytes: 10, contentType: 'audio/wav' },
  'POST /v1/recordings/done': { callId: 'call-1', durationSec: 10 },
};

const MALFORMED_TEXTS = [
  '',
  ' ',
  '../users/deniz',
  'a/b',
  '__name__',
  'a\ud83d',
  'a\u0000b',
  '"\r\nX-Injected: 1',
  '9'.repeat(40),
  'ş'.repeat(1500),
  'a '.repeat(40_000),
];

export const malformedTextArbitrary = fc.oneof(fc.constantFrom(...MALFORMED_TEXTS), fc.string({ unit: 'binary' }));

const malformedValueArbitrary = fc.oneof(
  { arbitrary: malformedTextArbitrary, weight: 3 },
  fc.constantFrom(null, -1, 0.5, 1e308, 2 ** 53, true, [[]], Array(1000).fill('a')),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates `value` with one part, at any depth, replaced by a malformed or oversized value. */
export function createCorruptionArbitrary(value) {
  if (typeof value !== 'object' || value === null) return malformedValueArbitrary;
  const corruptedParts = Object.entries(value).map(([key, part]) =>
    createCorruptionArbitrary(part).map((corruptedPart) =>
      Object.assign(structuredClone(value), { [key]: corruptedPart }),
    ),
  );
  return fc.oneof(malformedValueArbitrary, ...corruptedParts);
}
