import { buildUrl } from '../../assets/api.js';
import { getElement } from '../../assets/dom.js';
import { showCalls } from './calls.js';
import { pollState } from './panelState.js';
import { showPeople } from './people.js';
import { showSwitches } from './switches.js';

getElement('website-link').href = buildUrl('/website/');

pollState((state) => {
  getElement('company-name').textContent = state.company.name;
  showPeople(state);
  showCalls(state);
  showSwitches(state);
  document.querySelector('main').hidden = false;
});
