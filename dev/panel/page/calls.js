import { createElement, createHandler, getElement } from '../../assets/dom.js';
import { createListView, setTag } from './listView.js';
import { sendChange } from './panelState.js';

const MAX_ENDED_CALL_COUNT = 3;
const FAILURE_LABELS = { busy: 'Busy', unreachable: 'Unreachable', not_found: 'Not found', ring: 'No answer' };

const form = getElement('call-form');
const errorElement = getElement('call-error');
const { from: fromInput, to: toSelect } = form.elements;

function markSelectedCaller() {
  for (const button of getElement('callers').children) button.ariaPressed = String(button.value === fromInput.value);
}

function selectCaller(number) {
  fromInput.value = number;
  markSelectedCaller();
}

function describeCallState({ state, isOnHold, rungExtensions, connectedExtensions }) {
  if (state === 'ringing') return [`Ringing ${rungExtensions.at(-1) ?? ''}`, 'warning'];
  if (state === 'ended')
    return [rungExtensions.length > 0 ? `Ended · rang ${rungExtensions.join(', ')}` : 'Ended · no extension rang'];
  return isOnHold ? ['On hold', 'info'] : [`Connected to ${connectedExtensions.join(', ')}`, 'positive'];
}

function createCallRow({ callId, from, to }) {
  const tag = createElement('span', { className: 'tag' });
  const digits = createElement('span', { className: 'supporting mono' });
  const route = createElement('p', { className: 'mono' }, `${from || 'Withheld'} → ${to}`);
  const onclick = createHandler(errorElement, () => sendChange('DELETE', `/api/calls/${callId}`));
  const hangUpButton = createElement('button', { className: 'button danger', onclick }, 'Hang up');
  return {
    element: createElement(
      'li',
      { className: 'row' },
      createElement('div', { className: 'grow' }, route, tag, digits),
      hangUpButton,
    ),
    updateRow(call) {
      setTag(tag, describeCallState(call));
      digits.textContent = call.heard?.digits ? ` Keys ${call.heard.digits}` : '';
      hangUpButton.hidden = call.state === 'ended';
    },
  };
}

const showCallRows = createListView(getElement('calls'), createCallRow);

const showDestinations = createListView(toSelect, ({ id, label }) => ({ element: new Option(label, id) }));

const showCallers = createListView(getElement('callers'), ({ name, number }) => ({
  element: createElement(
    'button',
    { className: 'button', type: 'button', value: number, onclick: () => selectCaller(number) },
    name,
  ),
}));

const showFailingNumbers = createListView(getElement('failing-numbers'), ({ id, label }) => ({
  element: createElement('li', { className: 'row' }, createElement('span', { className: 'mono grow' }, id), label),
}));

fromInput.oninput = markSelectedCaller;
form.onsubmit = createHandler(errorElement, () =>
  sendChange('POST', '/api/calls', { from: fromInput.value.replace(/[\s().-]/g, ''), to: toSelect.value }),
);

export function showCalls({ company: { callers, departments, people }, pbx, calls }) {
  const destinations = [
    ...departments.flatMap(({ name, numbers }) => numbers.map((number) => ({ id: number, label: name }))),
    ...people.map(({ name, extensionNumber }) => ({ id: extensionNumber, label: name })),
  ];
  const getLabel = (number) => destinations.find(({ id }) => id === number)?.label ?? number;
  const recentCalls = calls.filter(({ state }, index) => state !== 'ended' || index < MAX_ENDED_CALL_COUNT);

  fromInput.defaultValue = callers[0].number;
  showCallers(callers.map((caller) => ({ ...caller, id: caller.name })));
  markSelectedCaller();
  showDestinations(destinations);
  showCallRows(
    recentCalls.map((call) => ({ ...call, id: call.callId, from: getLabel(call.from), to: getLabel(call.to) })),
  );
  showFailingNumbers(
    Object.entries(pbx.failingNumbers).map(([id, behavior]) => ({ id, label: FAILURE_LABELS[behavior] })),
  );
}
