import { createElement, createHandler, getElement } from '../../assets/dom.js';
import { createListView } from './listView.js';
import { sendChange } from './panelState.js';

const FAILURE_MODES = [
  { mode: 'up', label: 'Up', tone: 'positive' },
  { mode: 'down', label: 'Down', tone: 'negative' },
  { mode: 'hanging', label: 'Hanging', tone: 'warning' },
];

const errorElement = getElement('switch-error');
const mailSwitch = getElement('mail-switch');
const analysisSelect = getElement('analysis-fault');

function createModeButton(switchId, { mode, label, tone }) {
  const onclick = createHandler(errorElement, () => sendChange('PUT', `/api/failures/${switchId}`, { mode }));
  const button = createElement('button', { className: 'button', value: mode, onclick }, label);
  button.dataset.tone = tone;
  return button;
}

const showFailures = createListView(getElement('failures'), ({ id, label }) => {
  const buttons = FAILURE_MODES.map((mode) => createModeButton(id, mode));
  const group = createElement('div', { className: 'row', role: 'group', ariaLabel: label }, ...buttons);
  return {
    element: createElement('li', { className: 'row' }, createElement('strong', { className: 'grow' }, label), group),
    updateRow({ mode }) {
      for (const button of buttons) button.ariaPressed = String(button.value === mode);
    },
  };
});

mailSwitch.onchange = createHandler(errorElement, () =>
  sendChange('PATCH', '/api/company', { mailEnabled: mailSwitch.checked }),
);
analysisSelect.onchange = createHandler(errorElement, () =>
  sendChange('PUT', '/api/analysis/fault', { fault: analysisSelect.value }),
);

export function showSwitches({ company, failures, analysisFault }) {
  mailSwitch.checked = company.mailEnabled;
  if (analysisSelect.value !== analysisFault) analysisSelect.value = analysisFault;
  showFailures(failures);
}
