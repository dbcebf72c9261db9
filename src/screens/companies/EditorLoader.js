import { QueryView, Screen, ScreenHeader } from '../../components';

/**
 * Renders the form screen `children(data)` once `query` has loaded, and until then its state. The
 * form stays if a later refetch fails, so nothing that was typed is lost.
 */
export function EditorLoader({ query, title, children }) {
  if (query.currentData) {
    return children(query.currentData);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
