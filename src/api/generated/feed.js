// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const feedApi = api.injectEndpoints({
  endpoints: build => ({
    listPosts: build.infiniteQuery(
      definePagedQuery(({ limit, sector, organisationId, onlyVideos, beforeId } = {}) => ({
        method: 'GET',
        url: `/posts`,
        params: { limit, sector, organisationId, onlyVideos, beforeId },
      })),
    ),
    createPost: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/posts`,
        data: body,
      }),
    }),
    getPost: build.query({
      query: ({ postId } = {}) => ({
        method: 'GET',
        url: `/posts/${encodeURIComponent(postId)}`,
      }),
    }),
    deletePost: build.mutation({
      query: ({ postId } = {}) => ({
        method: 'DELETE',
        url: `/posts/${encodeURIComponent(postId)}`,
      }),
    }),
    listStories: build.query({
      query: () => ({
        method: 'GET',
        url: `/stories`,
      }),
    }),
    markStorySeen: build.mutation({
      query: ({ storyId } = {}) => ({
        method: 'PUT',
        url: `/stories/${encodeURIComponent(storyId)}/view`,
      }),
    }),
  }),
});

export const {
  useListPostsInfiniteQuery,
  useCreatePostMutation,
  useGetPostQuery,
  useDeletePostMutation,
  useListStoriesQuery,
  useMarkStorySeenMutation,
} = feedApi;
