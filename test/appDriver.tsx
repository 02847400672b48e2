import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../src/App';
import { advanceTime, launchSignedInStore } from './storeDriver';

export function advanceAppTime(durationMs?: number) {
  return act(() => advanceTime(durationMs));
}

/** Runs `change`, then lets the app finish reacting to it. */
export async function applyChange(change: () => void) {
  await act(async () => change());
  await advanceAppTime();
}

export async function launchApp(services, renderOptions = {}) {
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={services} />, renderOptions);
  await advanceAppTime();
  await advanceAppTime();
}

/** Ends the app's process: whatever has not been stored yet is lost. */
export function terminateApp() {
  screen.unmount();
  jest.clearAllTimers();
}

/** Stores a signed-in account and whatever `prepareStore` adds, then starts the app on it. */
export async function launchSignedInApp(services, prepareStore?) {
  const store = await launchSignedInStore(services);
  await prepareStore?.(store);
  await advanceTime();
  store.terminate();
  await launchApp(services);
}

type AppStateName = 'active' | 'background';

/** Notifies the app's listeners, and advances no timer. */
export function emitAppState(appState: AppStateName) {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'change')
    .forEach(([, listener]) => listener(appState));
}

export function setAppState(appState: AppStateName) {
  return applyChange(() => emitAppState(appState));
}

/** The last visible match by accessibility label, else by text, so that a dialog takes precedence over its screen. */
function getControl(name: string | RegExp) {
  return (
    screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1)
  );
}

/** Taps a control without waiting afterwards. Every control is at one point unless `pageY` differs. */
export function tapControl(name: string | RegExp, pageY = 0) {
  return tapElement(getControl(name), pageY);
}

function tapElement(element, pageY = 0) {
  const event = {
    timeStamp: jest.now(),
    nativeEvent: { pageX: 0, pageY },
  };
  return act(async () => fireEvent.press(element, event));
}

/** Presses each control in turn, waiting out the double-tap window after each. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    await tapControl(name);
    await advanceAppTime();
  }
}

/** Two taps 100 ms apart. The second lands on the same control. */
export async function doubleTapControl(name: string) {
  const control = getControl(name);
  await tapElement(control);
  await advanceAppTime(100);
  await tapElement(control);
  await advanceAppTime();
}

export function enterText(label: string, text: string) {
  return applyChange(() => fireEvent.changeText(getControl(label), text));
}
