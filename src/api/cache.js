import { getItems } from './paging';

// A tag's type is the singular snake_case name that the server uses in `records:changed`.

export function createListTag(type) {
  return { type, id: 'LIST' };
}

/** Returns the tags that refetch one record and every list of its type; without `id`, all of it. */
export function createChangeTags(type, id) {
  return id == null ? [type] : [{ type, id }, createListTag(type)];
}

/** `providesTags` for one record, whose id is the query argument `argumentName`. */
export function provideRecord(type, argumentName) {
  return (_record, _error, argument) => [{ type, id: argument[argumentName] }];
}

/** `providesTags` for a list: the list and each of its records. */
export function provideList(type, getId = record => record.id) {
  return data => [createListTag(type), ...getItems(data).map(item => ({ type, id: getId(item) }))];
}

/** `invalidatesTags` that refetches nothing after a failure, except after a conflict. */
export function invalidateOnChange(getTags) {
  return (result, error, argument) =>
    error && error.status !== 409 ? [] : getTags(argument, result);
}

/** `invalidatesTags` for a change that can move a record into or out of a list. */
export function invalidateRecordAndLists(type, argumentName) {
  return invalidateOnChange(argument => createChangeTags(type, argument[argumentName]));
}

/** `invalidatesTags` for a new record. */
export function invalidateLists(...types) {
  return invalidateOnChange(() => types.map(createListTag));
}

/** `onQueryStarted` that dispatches `createAction(result, argument)` once the request succeeds. */
export function dispatchOnSuccess(createAction) {
  return async (argument, { dispatch, queryFulfilled }) => {
    const [outcome] = await Promise.allSettled([queryFulfilled]);
    if (outcome.status === 'fulfilled') {
      dispatch(createAction(outcome.value.data, argument));
    }
  };
}
