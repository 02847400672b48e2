import { badgeDetails } from '../catalog/badges';
import { generatedApi, type Progress } from './api.generated';

export * from './api.generated';

/** The generated endpoints, with the cache tags that say when each is stale. */
export const api = generatedApi.enhanceEndpoints({
  addTagTypes: ['Children', 'Learning', 'Notifications'],
  endpoints: {
    listChildren: { providesTags: ['Children'] },
    getProgress: {
      providesTags: ['Learning'],
      // A newer server may award badges that this version cannot draw.
      transformResponse: (progress: Progress) => ({
        ...progress,
        badges: progress.badges.filter(({ code }) => code in badgeDetails),
      }),
    },
    getRevision: { providesTags: ['Learning'] },
    getWeeklyReport: { providesTags: ['Learning'] },
    listActivity: { providesTags: ['Learning'] },
    listSessions: { providesTags: ['Learning'] },
    listNotifications: { providesTags: ['Notifications'] },
    markNotificationRead: { invalidatesTags: ['Notifications'] },
  },
});
