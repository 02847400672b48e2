import type { RepeatingNotification } from '../../src/services/types';
import type { SignIn } from '../../src/api';
import { buildSignedInStorage } from './signedInStorage';
import {
  callDevRoute,
  isSwitchOn,
  setSwitch,
  STORAGE_KEYS,
  subscribeToStorage,
  type SwitchName,
} from './switches';

type DevState = {
  lastCode: { email: string; code: string } | null;
  modelFault: string;
};

const POLL_INTERVAL_MS = 1000;

function getElement<ElementType extends HTMLElement>(id: string): ElementType {
  return document.getElementById(id) as ElementType;
}

const phone = getElement<HTMLIFrameElement>('phone');
const modelFaultSelect = getElement<HTMLSelectElement>('model-fault');

function restartApp() {
  phone.src = `/app${location.search}`;
}

function reinstallApp(entries: Record<string, string> = {}) {
  phone.contentWindow?.location.replace('about:blank');
  localStorage.clear();
  Object.entries(entries).forEach(([key, value]) =>
    localStorage.setItem(key, value),
  );
  location.reload();
}

async function showServerState() {
  try {
    const { lastCode, modelFault } = await callDevRoute<DevState>(
      'GET',
      'state',
    );
    getElement('code').textContent = lastCode?.code ?? '––––––';
    getElement('code-note').textContent = lastCode
      ? `Sent to ${lastCode.email}`
      : 'Enter any email address in the app.';
    modelFaultSelect.value = modelFault;
  } catch {
    getElement('code-note').textContent = 'Waiting for the server to start…';
  }
}

function showSchedule() {
  const schedule = JSON.parse(
    localStorage.getItem(STORAGE_KEYS.schedule) ?? '[]',
  ) as RepeatingNotification[];
  const buttons = schedule.map(({ id, title, firstAt }) => {
    const button = document.createElement('button');
    button.textContent = `${title} (${new Date(firstAt).toLocaleString('en-IN', { weekday: 'short', hour: 'numeric', minute: '2-digit' })})`;
    button.onclick = () =>
      localStorage.setItem(STORAGE_KEYS.pressedNotification, id);
    return button;
  });
  getElement('schedule').replaceChildren(
    ...(buttons.length > 0 ? buttons : ['None. Turn one on in Settings.']),
  );
}

function showSharedText() {
  getElement('shared-text').innerText =
    localStorage.getItem(STORAGE_KEYS.sharedText) ??
    'Nothing yet. Share a week from Reports.';
}

for (const checkbox of document.querySelectorAll<HTMLInputElement>(
  'input[type=checkbox]',
)) {
  const name = checkbox.name as SwitchName;
  checkbox.checked = isSwitchOn(name);
  checkbox.onchange = () => setSwitch(name, checkbox.checked);
}

modelFaultSelect.onchange = () =>
  callDevRoute('PUT', 'model-fault', { modelFault: modelFaultSelect.value });
getElement('demo').onclick = async () =>
  reinstallApp(
    buildSignedInStorage(await callDevRoute<SignIn>('POST', 'demo-sign-in')),
  );
getElement('restart').onclick = restartApp;
getElement('reinstall').onclick = () => reinstallApp();

subscribeToStorage(showSchedule);
subscribeToStorage(showSharedText);
setInterval(showServerState, POLL_INTERVAL_MS);
showSchedule();
showSharedText();
showServerState();
restartApp();
