import { buildUrl, requestJson } from '../../assets/api.js';
import { createElement, createHandler, createIcon, getElement } from '../../assets/dom.js';
import { createListView, setTag } from './listView.js';
import { sendChange } from './panelState.js';

const DEVICES = [
  { name: 'phone', label: 'Phone', size: 'width=390,height=844', className: 'button tinted' },
  { name: 'tablet', label: 'Tablet', size: 'width=1180,height=820', className: 'button' },
];
const ROLE_LABELS = { agent: 'Agent', manager: 'Manager', admin: 'Admin' };
const SIMULATION_LABELS = { '': 'Not simulated', answer: 'Answers calls', ring: 'Lets it ring', busy: 'Is busy' };
const STATUS_TAGS = {
  unlinked: ['Unlinked'],
  linked: ['Linked', 'info'],
  registered: ['Registered', 'positive'],
  offline: ['Offline'],
};
const PRESENCE_TAGS = { on_call: ['On a call', 'info'], break: ['Break', 'warning'], off_shift: ['Off shift'] };

const errorElement = getElement('people-error');

async function showLinkCode(person) {
  const { code, imageUrl, expiresAt } = await requestJson('POST', `/api/link-codes/${person.id}`);
  const expiryTime = new Date(expiresAt).toLocaleTimeString([], { timeStyle: 'short' });
  getElement('link-title').textContent = `Link ${person.name}`;
  getElement('link-image').src = imageUrl;
  getElement('link-code').textContent = code.match(/.{4}/g).join(' ');
  getElement('link-expiry').textContent = `Scan or type it in the app. It works once, until ${expiryTime}.`;
  getElement('link-dialog').showModal();
}

function createOpenButton(person, { name, label, size, className }) {
  // Without `noopener` the window would inherit this tab's session storage, where the app keeps its session.
  const onclick = () => window.open(buildUrl(`/open/${person.id}`), '_blank', `noopener,popup,${size}`);
  const ariaLabel = `Open ${person.name} on a ${name}`;
  return createElement('button', { className, ariaLabel, onclick }, createIcon(name), label);
}

function createQrButton(person) {
  const label = `QR code for ${person.name}`;
  const onclick = createHandler(errorElement, () => showLinkCode(person));
  return createElement(
    'button',
    { className: 'button round', ariaLabel: label, title: label, onclick },
    createIcon('qr'),
  );
}

function createSimulationSelect(person) {
  const path = `/api/pbx/teammates/${person.id}`;
  const onchange = createHandler(errorElement, ({ target: { value } }) =>
    value ? sendChange('PUT', path, { behavior: value }) : sendChange('DELETE', path),
  );
  const options = Object.entries(SIMULATION_LABELS).map(([value, label]) => new Option(label, value));
  return createElement('select', { ariaLabel: `Simulated phone of ${person.name}`, onchange }, ...options);
}

function createPersonRow(person) {
  const initials = person.name
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('');
  const tag = createElement('span', { className: 'tag' });
  const details = createElement('p', { className: 'supporting' });
  const title = createElement('div', { className: 'row' }, createElement('h3', {}, person.name), tag);
  const simulation = createSimulationSelect(person);
  const openButtons = DEVICES.map((device) => createOpenButton(person, device));
  return {
    element: createElement(
      'li',
      { className: 'row wrap' },
      createElement('span', { className: 'avatar', style: `color: ${person.color}`, ariaHidden: 'true' }, initials),
      createElement('div', { className: 'grow person-name' }, title, details),
      createElement('div', { className: 'row wrap' }, ...openButtons, createQrButton(person), simulation),
    ),
    updateRow({ status, presence, behavior, role, departmentNames, extensionNumber }) {
      setTag(tag, (status === 'registered' && PRESENCE_TAGS[presence]) || STATUS_TAGS[status]);
      details.textContent = [extensionNumber, ROLE_LABELS[role], departmentNames.join(', ')]
        .filter(Boolean)
        .join(' · ');
      if (simulation.value !== behavior) simulation.value = behavior;
    },
  };
}

const showRows = createListView(getElement('people'), createPersonRow);

/** Orders by extension, with the people who are in no department last. */
function comparePeople(first, second) {
  const hasDepartment = (person) => Number(person.departmentIds.length > 0);
  return hasDepartment(second) - hasDepartment(first) || first.extensionNumber - second.extensionNumber;
}

export function showPeople({ company, pbx }) {
  showRows(
    company.people.toSorted(comparePeople).map((person) => ({
      ...person,
      behavior: pbx.teammates[person.id]?.behavior ?? '',
      departmentNames: company.departments
        .filter(({ id }) => person.departmentIds.includes(id))
        .map(({ name }) => name),
    })),
  );
}
