/** Creates an element. String children become text nodes, so no text is ever parsed as HTML. */
export function createElement(tagName, properties = {}, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

export function createIcon(name) {
  const namespace = 'http://www.w3.org/2000/svg';
  const icon = document.createElementNS(namespace, 'svg');
  icon.classList.add('icon');
  icon.ariaHidden = 'true';
  icon.appendChild(document.createElementNS(namespace, 'use')).setAttribute('href', `/assets/icons.svg#${name}`);
  return icon;
}

export function getElement(id) {
  return document.getElementById(id);
}

/** Returns an event handler that runs `action`, and shows its error in `errorElement` until the next attempt. */
export function createHandler(errorElement, action) {
  return async (event) => {
    if (event?.type === 'submit') event.preventDefault();
    errorElement.textContent = '';
    try {
      await action(event);
    } catch (error) {
      errorElement.textContent = error.message;
    }
  };
}
