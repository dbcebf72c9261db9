import { ACCOUNT_TAG } from './account';
import { createListTag, invalidateOnChange, provideList, provideRecord } from './cache';
import { expertsApi } from './generated/experts';
import { isUnfiltered, keepOffline } from './offlineCache';

// A change of the member's own profile can remove the badge from their account and their card.
const invalidateOwnProfile = invalidateOnChange(() => ['expert', 'user', ACCOUNT_TAG]);

expertsApi.enhanceEndpoints({
  addTagTypes: ['expert'],
  endpoints: {
    listExperts: { providesTags: provideList('expert', expert => expert.userId) },
    getExpert: { providesTags: provideRecord('expert', 'userId') },
    getOwnExpertProfile: { providesTags: [createListTag('expert')] },
    saveExpertProfile: { invalidatesTags: invalidateOwnProfile },
    deleteExpertProfile: { invalidatesTags: invalidateOwnProfile },
  },
});

keepOffline(expertsApi.endpoints.listExperts, { isKept: isUnfiltered });

export {
  useDeleteExpertProfileMutation,
  useGetExpertQuery,
  useGetOwnExpertProfileQuery,
  useListExpertsInfiniteQuery,
  useSaveExpertProfileMutation,
} from './generated/experts';
