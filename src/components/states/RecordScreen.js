import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { isUnavailable, LoadStateView } from './QueryView';

/**
 * Renders `children(record)`, a whole screen, once `query` has its record. Until then it renders
 * the query's state under a header with `title`.
 *
 * @param {object} props
 * @param {boolean} [props.isForm] Keeps the screen after its record is gone, with what was typed.
 */
export function RecordScreen({ query, title, isForm = false, children }) {
  if (query.currentData && (isForm || !isUnavailable(query))) {
    return children(query.currentData);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <LoadStateView query={query} skeleton="cards" />
    </Screen>
  );
}
