import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Notice,
  QueryView,
  Screen,
  ScreenContent,
  ScreenHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks';

function DecisionBar({ record, children }) {
  const { t } = useTranslation();
  const [openedVersion] = useState(record.version);
  if (record.isOwnCase) {
    return <ActionBar summary={<Notice message={t('moderation.case.ownCase')} />} />;
  }
  const hasChanged = record.version !== openedVersion;
  return (
    <ActionBar
      summary={hasChanged && <Notice tone="warning" message={t('moderation.case.changed')} />}
    >
      {children}
    </ActionBar>
  );
}

/**
 * The frame of a case: `children(record)`, and `renderActions(record)` while it awaits a decision.
 *
 * @param {object} props
 * @param {'verification'|'certificate'|'organisation'|'report'} props.category
 * @param {object} props.query The result of the case's query hook.
 * @param {(record: object) => boolean} props.isPending
 */
export function CaseScreen({ category, query, isPending, renderActions, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const submittedAt = query.data?.submittedAt;
  return (
    <Screen>
      <ScreenHeader
        title={t(`moderation.case.titles.${category}`)}
        subtitle={
          submittedAt && t('moderation.case.submittedAt', { time: formatDateTime(submittedAt) })
        }
      />
      <QueryView query={query}>
        {record => (
          <>
            <ScreenContent onRefresh={query.refetch}>{children(record)}</ScreenContent>
            {isPending(record) && (
              <DecisionBar record={record}>{renderActions(record)}</DecisionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
