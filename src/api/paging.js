/** Makes an infinite query of a list route that takes `cursor` and returns `{items, nextCursor}`. */
export function definePagedQuery(createRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query({ queryArg, pageParam }) {
      const request = createRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
  };
}

/** Returns the records in the `data` of a paged query or of a query that returns `{items}`. */
export function getItems(data) {
  return data?.pages?.flatMap(page => page.items) ?? data?.items ?? [];
}
