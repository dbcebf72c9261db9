import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
} from '../../components';
import { searchAdded } from '../../store/recentSearchesSlice';
import { FilterButton, FilterChips } from '../search/FilterControls';
import { useSearchText } from '../search/useSearchText';
import { CatalogueResults } from './CatalogueResults';

const FILTER_FIELDS_BY_TAB = {
  products: ['verified', 'hsCode', 'country', 'exportCountry', 'sector'],
  companies: ['verified', 'country', 'exportCountry', 'sector'],
};

/** Returns a function that adds `text` to the recent searches. Opening a result does so too. */
function useSearchRecorder(navigation, text) {
  const dispatch = useDispatch();
  const recordSearch = useCallback(() => {
    if (text) {
      dispatch(searchAdded(text));
    }
  }, [dispatch, text]);
  useEffect(() => navigation.addListener('blur', recordSearch), [navigation, recordSearch]);
  return recordSearch;
}

/** Route parameter: `autoFocus` opens the keyboard. */
export function CatalogueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('products');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({});
  const q = useSearchText(text);
  const recordSearch = useSearchRecorder(navigation, text.trim());

  const fields = FILTER_FIELDS_BY_TAB[tab];
  const tabFilters = useMemo(
    () => Object.fromEntries(fields.map(name => [name, filters[name]])),
    [fields, filters],
  );
  const filterProps = { fields, value: filters, onChange: setFilters };

  return (
    <Screen>
      <ScreenHeader
        title={t('catalogue.title')}
        actions={
          <IconButton
            icon="heart-outline"
            label={t('catalogue.saved.title')}
            onPress={() => navigation.navigate('SavedProducts')}
          />
        }
      >
        <Row>
          <SearchField
            grow
            autoFocus={Boolean(route.params?.autoFocus)}
            placeholder={t('catalogue.placeholder')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={recordSearch}
          />
          <FilterButton {...filterProps} />
        </Row>
        <SegmentedControl
          options={Object.keys(FILTER_FIELDS_BY_TAB).map(value => ({
            value,
            label: t(`catalogue.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
        <FilterChips {...filterProps} />
      </ScreenHeader>
      <CatalogueResults
        tab={tab}
        q={q}
        filters={tabFilters}
        onTextChange={setText}
        onFiltersChange={setFilters}
      />
    </Screen>
  );
}
