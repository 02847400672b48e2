import type { SignIn } from '../../src/api';

/**
 * The `localStorage` entries that make the preview open signed in.
 * It imports only types, so that the panel and the browser tests can both use it.
 */
export function buildSignedInStorage({
  token,
  account,
}: SignIn): Record<string, string> {
  const reminders = {
    isDailyOn: false,
    dailyTime: { hour: 18, minute: 30 },
    isWeeklyReportOn: false,
  };
  return {
    'preview:token': token,
    'padak:state:2:account': JSON.stringify({
      parent: account,
      activeChildId: null,
      reminders,
    }),
  };
}
