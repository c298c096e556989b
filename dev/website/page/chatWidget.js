import { requestJson } from '../../assets/api.js';
import { createElement, createHandler, getElement } from '../../assets/dom.js';
import { ChatSession } from './chatSession.js';
import { createId } from './ids.js';
import { createText, getMessageElement } from './messageView.js';

/** Per tab and company, so that two tabs are two visitors. */
const STORAGE_KEY = `chat${location.search}`;
const GREETING = 'Hello! Ask me about our furniture, delivery or a quote. A colleague can join at any time.';

const composer = getElement('composer');
const errorElement = getElement('chat-error');
const greeting = createElement('div', { className: 'message' }, createText({ body: GREETING }));

let session = null;
let visitor = null;
/** Resolves to the session once its chat exists. */
let chatCreation = null;

function describeStatus() {
  if (session?.status === 'waiting') return 'Waiting for a colleague…';
  if (session?.status === 'mine') return `${session.agentName} is with you`;
  return session?.status === 'closed' ? 'This chat has ended. Write to reopen it.' : 'Assistant';
}

function showChat() {
  const log = getElement('messages');
  const previousCount = log.childElementCount;
  const messages = session?.listMessages() ?? [];
  log.replaceChildren(greeting, ...messages.map((message) => getMessageElement(message, session)));
  getElement('chat-status').textContent = describeStatus();
  getElement('chat-start').hidden = session !== null;
  getElement('new-chat').hidden = session === null;
  getElement('handoff').hidden = session?.status !== 'bot';
  if (log.childElementCount !== previousCount) log.scrollTop = log.scrollHeight;
}

function resetChat() {
  session?.disconnect();
  session = visitor = chatCreation = null;
  sessionStorage.removeItem(STORAGE_KEY);
  showChat();
}

function handleRefreshError(error) {
  // The emulators start empty, so a chat from an earlier run no longer exists.
  if (error.status === 404) resetChat();
  else errorElement.textContent = error.message;
}

function resumeChat({ chatId, ...chatVisitor }) {
  visitor = chatVisitor;
  session = new ChatSession(chatId, showChat);
  session.connect(handleRefreshError);
  return session;
}

async function createChat(visitorPage) {
  const { visitorName, departmentId } = Object.fromEntries(new FormData(composer));
  const chat = { chatId: createId(), visitorName, departmentId, visitorPage };
  await requestJson('PUT', `/api/website/chats/${chat.chatId}`, chat);
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(chat));
  return resumeChat(chat);
}

function ensureSession(visitorPage = '/') {
  chatCreation ??= createChat(visitorPage).catch((error) => {
    chatCreation = null;
    throw error;
  });
  return chatCreation;
}

async function sendText(body, visitorPage) {
  await (await ensureSession(visitorPage)).sendMessage({ ...visitor, body });
}

export function askAboutProduct({ name, page }) {
  composer.scrollIntoView({ block: 'nearest' });
  return createHandler(errorElement, () => sendText(`Tell me about the ${name}.`, page))();
}

composer.onsubmit = createHandler(errorElement, async () => {
  const input = composer.elements.body;
  const text = input.value.trim();
  if (!text) return;
  input.value = '';
  try {
    await sendText(text);
  } catch (error) {
    input.value = `${text} ${input.value}`.trim();
    throw error;
  }
});

getElement('file-input').onchange = createHandler(errorElement, async ({ target }) => {
  const [file] = target.files;
  target.value = '';
  if (file) await (await ensureSession()).sendFile(file);
});

for (const button of getElement('suggestions').children) {
  button.onclick = createHandler(errorElement, () => sendText(button.textContent));
}
getElement('attach').onclick = () => getElement('file-input').click();
getElement('handoff').onclick = createHandler(errorElement, () => session.requestPerson());
getElement('new-chat').onclick = createHandler(errorElement, resetChat);

const storedChat = JSON.parse(sessionStorage.getItem(STORAGE_KEY));
if (storedChat) chatCreation = Promise.resolve(resumeChat(storedChat));
showChat();
