import { useGetTranslationQuery } from './generated/translation';

/**
 * The translation of a record's texts, fetched only while `isEnabled`. The texts are part of the
 * cache key, so an edited record is translated again.
 */
export function useSourceTranslation({ sourceType, sourceId, texts, language }, isEnabled) {
  return useGetTranslationQuery({ sourceType, sourceId, texts, language }, { skip: !isEnabled });
}
