import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { version } from '../../package.json';
import { createAppAuthGoogleSignIn } from './appAuthGoogleSignIn';
import { bundledFigures } from './bundledFigures';
import { keychainTokenStorage } from './keychainTokenStorage';
import { createNetInfoNetwork } from './netInfoNetwork';
import { createNotifeeNotifications } from './notifeeNotifications';
import { shareSheet } from './shareSheet';
import type { Services } from './types';

const APPLICATION_ID = 'com.padak.app';

function readSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is missing from .env; see .env.example`);
  }
  return value;
}

function readOperator() {
  const { OPERATOR_NAME: name, OPERATOR_EMAIL: email } = Config;
  return name && email ? { name, email } : null;
}

function createGoogleSignIn() {
  const clientId =
    Platform.OS === 'ios'
      ? Config.GOOGLE_IOS_CLIENT_ID
      : Config.GOOGLE_ANDROID_CLIENT_ID;
  return clientId
    ? createAppAuthGoogleSignIn({
        clientId,
        redirectUrl: `${APPLICATION_ID}:/oauth2redirect`,
      })
    : null;
}

export function createNativeServices(): Services {
  return {
    config: {
      apiUrl: readSetting('API_URL'),
      appVersion: version,
      operator: readOperator(),
    },
    clock: { now: () => Date.now() },
    storage: createAsyncStorage('padak'),
    figureFiles: bundledFigures,
    tokenStorage: keychainTokenStorage,
    network: createNetInfoNetwork(),
    notifications: createNotifeeNotifications(),
    sharing: shareSheet,
    googleSignIn: createGoogleSignIn(),
  };
}
