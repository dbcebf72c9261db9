import { StyleSheet } from 'react-native';

import { isRecordUnavailable } from '../../api/errors';
import { spacing } from '../../theme';
import { ErrorState, UnavailableState } from './EmptyState';
import { Skeleton } from './Skeleton';

/**
 * Renders what stands in for the content of `query`: "no longer available", an error or a skeleton.
 * `skeleton` is a Skeleton shape or an element.
 */
export function LoadStateView({ query, skeleton, errorTitle }) {
  if (isUnavailable(query)) {
    return <UnavailableState />;
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} title={errorTitle} onRetry={query.refetch} />;
  }
  return typeof skeleton === 'string' ? (
    <Skeleton shape={skeleton} style={styles.skeleton} />
  ) : (
    skeleton
  );
}

/** Returns whether the server refused `query` because its record is removed or hidden. */
export function isUnavailable(query) {
  return query.isError && isRecordUnavailable(query.error);
}

/**
 * Renders `children(data)` for an RTK Query result, or its loading, error or unavailable state.
 * Cached data stays on screen when a refetch fails, unless the record is gone.
 *
 * @param {object} props
 * @param {object} props.query The result of a query hook.
 * @param {'cards'|'rows'|'grid'|'posts'|import('react').ReactElement} [props.skeleton]
 * @param {string} [props.errorTitle]
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryView({ query, skeleton = 'cards', errorTitle, children }) {
  if (query.currentData === undefined || isUnavailable(query)) {
    return <LoadStateView query={query} skeleton={skeleton} errorTitle={errorTitle} />;
  }
  return children(query.currentData);
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.screen },
});
