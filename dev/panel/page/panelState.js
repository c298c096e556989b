import { requestJson } from '../../assets/api.js';
import { getElement } from '../../assets/dom.js';

const POLL_INTERVAL_MS = 1000;
const STATE_PATHS = ['/api/company', '/api/pbx', '/api/calls', '/api/failures', '/api/analysis/fault'];

let showState;
let latestRequestNumber = 0;
let pendingChangeCount = 0;

async function refreshState() {
  const requestNumber = ++latestRequestNumber;
  try {
    const [company, pbx, { calls }, failures, { fault }] = await Promise.all(
      STATE_PATHS.map((path) => requestJson('GET', path)),
    );
    // A reply from before a change would flip its control back.
    if (requestNumber !== latestRequestNumber || pendingChangeCount > 0) return;
    showState({ company, pbx, calls, failures, analysisFault: fault });
    getElement('page-error').textContent = '';
  } catch (error) {
    getElement('page-error').textContent = error.message;
  }
}

export async function pollState(onState) {
  showState = onState;
  if (!document.hidden) await refreshState();
  setTimeout(pollState, POLL_INTERVAL_MS, onState);
}

export async function sendChange(method, path, body) {
  pendingChangeCount += 1;
  try {
    await requestJson(method, path, body);
  } finally {
    pendingChangeCount -= 1;
    await refreshState();
  }
}
