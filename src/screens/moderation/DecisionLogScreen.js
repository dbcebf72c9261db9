import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDecisionsInfiniteQuery } from '../../api/moderation';
import { ChipRow, PagedList, Screen, ScreenHeader } from '../../components';
import { CATEGORY_TILES } from './categories';
import { DecisionCard } from './DecisionCard';

export function DecisionLogScreen({ navigation }) {
  const { t } = useTranslation();
  const [category, setCategory] = useState(null);
  const query = useListDecisionsInfiniteQuery(category ? { category } : {});
  const options = [
    { value: null, label: t('common.all') },
    ...Object.keys(CATEGORY_TILES).map(value => ({
      value,
      label: t(`moderation.categories.${value}`),
    })),
  ];

  function renderDecision({ item: decision }) {
    const caseId = decision.reportCaseId;
    const openCase = () => navigation.navigate('ReportCase', { caseId });
    return <DecisionCard decision={decision} onPress={caseId ? openCase : undefined} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('moderation.log.title')}>
        <ChipRow options={options} value={category} onChange={setCategory} />
      </ScreenHeader>
      <PagedList
        query={query}
        renderItem={renderDecision}
        empty={{
          icon: 'history',
          title: t('moderation.log.emptyTitle'),
          message: t('moderation.log.emptyMessage'),
        }}
      />
    </Screen>
  );
}
