/** Who runs the service, as the privacy notice names them. */
export type Operator = { name: string; email: string };

type AppConfig = {
  apiUrl: string;
  appVersion: string;
  operator: Operator | null;
};

interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface TokenStorage {
  /** Resolves to null when no token is stored, or when it stays unreadable after retries. */
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export type Unsubscribe = () => void;

export interface Network {
  fetch(request: RequestInfo): Promise<Response>;
  /** Calls `listener` with the current status, and again on each change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type NotificationId = 'daily-reminder' | 'weekly-report';

export type RepeatingNotification = {
  id: NotificationId;
  title: string;
  body: string;
  firstAt: number;
  repeat: 'daily' | 'weekly';
};

export interface Notifications {
  /** Resolves to false when the user refuses. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Afterwards, exactly `notifications` are pending. */
  replaceSchedule(notifications: RepeatingNotification[]): Promise<void>;
  /** Also reports the notification that launched the app. */
  subscribeToPress(listener: (id: string) => void): Unsubscribe;
}

export interface GoogleSignIn {
  /** Resolves to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface Sharing {
  /** Opens the phone's share sheet. Resolves also when the user dismisses it. */
  shareText(text: string): Promise<void>;
}

export interface FigureFiles {
  /** `file` is a figure of the notes, relative to content/figures/. */
  readSvg(file: string): string;
}

/** The device capabilities that the app uses. Only an entry point chooses their implementations. */
export type Services = {
  config: AppConfig;
  clock: Clock;
  storage: KeyValueStorage;
  figureFiles: FigureFiles;
  tokenStorage: TokenStorage;
  network: Network;
  notifications: Notifications;
  sharing: Sharing;
  /** Null when the build has no Google client id for this platform. */
  googleSignIn: GoogleSignIn | null;
};
