import { buildUrl, requestJson } from '../../assets/api.js';
import { createElement, createHandler, getElement } from '../../assets/dom.js';
import { askAboutProduct } from './chatWidget.js';
import { formatPrice } from './formatters.js';
import { createId } from './ids.js';

const leadForm = getElement('lead-form');
/** Kept until the request succeeds, so that sending the form again creates no second lead. */
let leadId = createId();

function createProductTile(product) {
  const button = createElement(
    'button',
    { className: 'card', onclick: () => askAboutProduct(product) },
    createElement('img', { src: product.imageUrl, alt: '' }),
    createElement('strong', {}, product.name),
    createElement('span', { className: 'supporting' }, formatPrice(product)),
  );
  return createElement('li', {}, button);
}

leadForm.onsubmit = createHandler(getElement('lead-error'), async () => {
  const lead = { ...Object.fromEntries(new FormData(leadForm)), departmentId: 'sales' };
  getElement('lead-result').textContent = '';
  await requestJson('PUT', `/api/website/leads/${leadId}`, lead);
  leadId = createId();
  leadForm.reset();
  getElement('lead-result').textContent = 'Thank you. We will be in touch today.';
});

getElement('panel-link').href = buildUrl('/');
getElement('products').append(...(await requestJson('GET', '/api/website/products')).map(createProductTile));
