import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Chip, ChipRow, SectionHeader } from '../../components';
import { searchesCleared, selectRecentSearches } from '../../store/recentSearchesSlice';

export function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const texts = useSelector(selectRecentSearches);
  if (texts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('catalogue.recent.title')}
        action={{ label: t('common.clear'), onPress: () => dispatch(searchesCleared()) }}
      />
      <ChipRow>
        {texts.map(text => (
          <Chip key={text} icon="history" label={text} onPress={() => onSelect(text)} />
        ))}
      </ChipRow>
    </>
  );
}
