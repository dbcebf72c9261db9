import { useDebouncedValue } from '../../hooks';

/** Returns the text to search for: what was typed, after a pause. Clearing it applies at once. */
export function useSearchText(typedText) {
  const text = typedText.trim();
  return useDebouncedValue(text, text ? undefined : 0);
}
