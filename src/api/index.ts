import { generatedApi } from './generated';

export * from './generated';

/** The generated endpoints, with the cache tags that say when each is stale. */
const taggedApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Children', 'Learning', 'Notifications'],
  endpoints: {
    listChildren: { providesTags: ['Children'] },
    getWeeklyReport: { providesTags: ['Learning'] },
    listActivity: { providesTags: ['Learning'] },
    listSessions: { providesTags: ['Learning'] },
    listNotifications: { providesTags: ['Notifications'] },
    markNotificationRead: { invalidatesTags: ['Notifications'] },
  },
});

export const api = taggedApi.injectEndpoints({
  endpoints: build => ({
    /** `signOut` for a token that the store no longer holds. */
    revokeToken: build.mutation<unknown, { token: string }>({
      query: ({ token }) => ({
        url: '/auth/sign-out',
        method: 'POST',
        headers: { Authorization: `Bearer ${token}` },
      }),
    }),
    /** `deleteAccountData` for a rejected token. It succeeds only if that token has already deleted its account. */
    repeatAccountDeletion: build.mutation<unknown, { token: string }>({
      query: ({ token }) => ({
        url: '/account/data',
        method: 'DELETE',
        headers: { Authorization: `Bearer ${token}` },
      }),
    }),
  }),
});
