import { generatedApi } from './generated';

export * from './generated';

/** The generated endpoints, with the cache tags that say when each is stale. */
export const api = generatedApi.enhanceEndpoints({
  addTagTypes: ['Children', 'Learning', 'Notifications'],
  endpoints: {
    listChildren: { providesTags: ['Children'] },
    getProgress: { providesTags: ['Learning'] },
    getRevision: { providesTags: ['Learning'] },
    getWeeklyReport: { providesTags: ['Learning'] },
    listActivity: { providesTags: ['Learning'] },
    listSessions: { providesTags: ['Learning'] },
    listNotifications: { providesTags: ['Notifications'] },
    markNotificationRead: { invalidatesTags: ['Notifications'] },
  },
});
