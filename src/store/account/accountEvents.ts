import { createAction } from '@reduxjs/toolkit';

import type { SignIn } from '../../api/generated';

export const signedIn = createAction<SignIn>('account/signedIn');

export type SignOutReason = 'requested' | 'expired' | 'deleted';

/** Resets every slice that holds an account's data, except the sync queue. */
export const signedOut = createAction<{ reason: SignOutReason }>(
  'account/signedOut',
);

/** Erases what the device holds about one child. */
export const childRemoved = createAction<{ childId: string }>(
  'account/childRemoved',
);
