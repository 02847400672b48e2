/** The panel and the app are separate pages that share these values through `localStorage`. */
export type SwitchName = 'offline' | 'refuseNotifications' | 'cancelGoogle';

const SWITCH_PREFIX = 'preview:switch:';

export const STORAGE_KEYS = {
  appPrefix: 'padak:',
  token: 'preview:token',
  schedule: 'preview:schedule',
  sharedText: 'preview:sharedText',
  pressedNotification: 'preview:pressedNotification',
};

/** `?api=http://localhost:3100` points the preview at another dev server. */
export const API_URL =
  new URLSearchParams(location.search).get('api') ?? 'http://localhost:3000';

export function isSwitchOn(name: SwitchName): boolean {
  return localStorage.getItem(SWITCH_PREFIX + name) === 'true';
}

export function setSwitch(name: SwitchName, isOn: boolean) {
  localStorage.setItem(SWITCH_PREFIX + name, String(isOn));
}

export function subscribeToStorage(
  listener: (event: StorageEvent) => void,
): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export async function callDevRoute<Result>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${API_URL}/dev/${path}`, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} /dev/${path} returned ${response.status}`);
  }
  return (
    response.status === 204 ? undefined : await response.json()
  ) as Result;
}
