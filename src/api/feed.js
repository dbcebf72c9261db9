import { api } from './baseApi';
import {
  createChangeTags,
  createListTag,
  invalidateOnChange,
  provideList,
  provideRecord,
} from './cache';
import { feedApi } from './generated/feed';
import { isUnfiltered, keepOffline } from './offlineCache';

/** Returns the action that makes a listed `post` the cached result of `getPost`. */
export function cachePost(post) {
  return api.util.upsertQueryEntries([
    { endpointName: 'getPost', arg: { postId: post.id }, value: post },
  ]);
}

function markSeenInCache(storyId) {
  return api.util.updateQueryData('listStories', undefined, ({ items }) => {
    const story = items.flatMap(group => group.stories).find(({ id }) => id === storyId);
    if (story) {
      story.isSeen = true;
    }
  });
}

feedApi.enhanceEndpoints({
  addTagTypes: ['post', 'story'],
  endpoints: {
    listPosts: { providesTags: provideList('post') },
    getPost: { providesTags: provideRecord('post', 'postId') },
    listStories: { providesTags: [createListTag('story')] },
    createPost: {
      invalidatesTags: invalidateOnChange(({ body }) => [
        createListTag(body.isStory ? 'story' : 'post'),
      ]),
    },
    deletePost: {
      invalidatesTags: invalidateOnChange(({ postId }) => [
        ...createChangeTags('post', postId),
        createListTag('story'),
      ]),
    },
    markStorySeen: {
      onQueryStarted({ storyId }, { dispatch }) {
        dispatch(markSeenInCache(storyId));
      },
    },
  },
});

// Stories are not kept: they expire, and so do the URLs of their files.
keepOffline(feedApi.endpoints.listPosts, { isKept: isUnfiltered });

export {
  useCreatePostMutation,
  useDeletePostMutation,
  useGetPostQuery,
  useListPostsInfiniteQuery,
  useListStoriesQuery,
  useMarkStorySeenMutation,
} from './generated/feed';
