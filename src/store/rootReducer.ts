import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { accountSlice } from './account/accountSlice';
import { api } from '../api';
import { authSlice } from './account/authSlice';
import { childLocalStateSlice } from './children/childLocalStateSlice';
import { deviceSlice } from './device/deviceSlice';
import { playerSlice } from './sessions/playerSlice';
import { sessionsSlice } from './sessions/sessionsSlice';
import { snapshotsSlice } from './progress/snapshotsSlice';
import { syncQueueSlice } from './sync/syncQueueSlice';
import { tutorDraftsSlice } from './tutor/tutorDraftsSlice';
import { tutorThreadsSlice } from './tutor/tutorThreadsSlice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  authSlice,
  childLocalStateSlice,
  deviceSlice,
  playerSlice,
  sessionsSlice,
  snapshotsSlice,
  syncQueueSlice,
  tutorDraftsSlice,
  tutorThreadsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;
