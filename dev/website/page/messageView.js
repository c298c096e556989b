import { createElement, createHandler, createIcon, getElement } from '../../assets/dom.js';
import { formatFileSize, formatPrice, formatTime } from './formatters.js';

const SENDER_LABELS = { visitor: 'You', bot: 'Assistant', agent: 'Lodos Ofis' };

function createLinkCard(href, picture, title, caption) {
  const text = createElement(
    'div',
    {},
    createElement('strong', {}, title),
    createElement('p', { className: 'supporting' }, caption),
  );
  return createElement('a', { className: 'card attachment row', href, target: '_blank' }, picture, text);
}

export function createText({ body }) {
  return createElement('p', { className: 'bubble', dir: 'auto' }, body);
}

function createProduct({ product }) {
  const picture = product.imageUrl && createElement('img', { src: product.imageUrl, alt: '', width: 64, height: 64 });
  return createLinkCard(product.url, picture, product.name, formatPrice(product));
}

function createFile(message, session) {
  const href = session.getFileUrl(message);
  if (/^image\/(png|jpeg|gif|webp)$/.test(message.fileType)) {
    return createElement(
      'a',
      { href, target: '_blank' },
      createElement('img', { className: 'photo', src: href, alt: message.fileName }),
    );
  }
  return createLinkCard(href, createIcon('file'), message.fileName, formatFileSize(message.fileBytes));
}

function createPoll(message, session) {
  const { question, options, votes } = message.poll;
  const buttons = options.map((option, index) => {
    const onclick = createHandler(getElement('chat-error'), () => session.sendVote(message, index));
    return createElement('button', { className: 'button', ariaPressed: String(votes[index] > 0), onclick }, option);
  });
  const properties = { className: 'card attachment stack', role: 'group', ariaLabel: question };
  return createElement('div', properties, createElement('strong', {}, question), ...buttons);
}

const CONTENT_FACTORIES = { text: createText, product: createProduct, file: createFile, poll: createPoll };

/** Reusing a message's element keeps its image from loading again on every update. */
const elementsByMessage = new WeakMap();

export function getMessageElement(message, session) {
  if (!elementsByMessage.has(message)) {
    const content = CONTENT_FACTORIES[message.kind](message, session);
    const caption = createElement(
      'span',
      { className: 'supporting' },
      `${SENDER_LABELS[message.sender]} · ${formatTime(message.sentAt)}`,
    );
    elementsByMessage.set(message, createElement('div', { className: `message ${message.sender}` }, content, caption));
  }
  return elementsByMessage.get(message);
}
