import { QueryView, Screen, ScreenHeader, isUnavailable } from '../../components';

/**
 * Renders `children(record)`, a whole screen, once `query` has its record. Until then it renders
 * the query's state under a header with `title`.
 */
export function RecordScreen({ query, title, children }) {
  if (query.currentData && !isUnavailable(query)) {
    return children(query.currentData);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} />
    </Screen>
  );
}
