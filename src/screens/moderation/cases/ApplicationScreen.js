import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { useDecision } from '../../reports/useDecision';
import { CaseScreen } from './CaseScreen';

function OutcomeNotice({ rejectReason }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={rejectReason ? 'error' : 'success'}
      title={t(`moderation.outcomes.${rejectReason ? 'rejected' : 'approved'}`)}
      message={rejectReason ?? t('moderation.case.decided')}
    />
  );
}

function isPending(record) {
  return (record.certStatus ?? record.status) === 'pending';
}

/**
 * A case that a member submitted, with Approve and Reject.
 *
 * @param {object} props Also takes `category`, `query` and `children` of CaseScreen.
 * @param {(record: object) => string} props.getName Names the applicant.
 * @param {(body: object) => Promise<{error?: object}>} props.sendDecision
 */
export function ApplicationScreen({ category, query, getName, sendDecision, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDecision = useDecision();

  async function decideCase({ version }, outcome, texts) {
    const sendValues = values => sendDecision({ version, outcome, ...values });
    if (await requestDecision({ outcome, ...texts, sendDecision: sendValues })) {
      navigation.goBack();
    }
  }

  const renderActions = record => (
    <>
      <Button
        grow
        variant="danger"
        label={t('moderation.reject.action')}
        onPress={() =>
          decideCase(record, 'rejected', {
            title: t('moderation.reject.title', { name: getName(record) }),
            message: t('moderation.reject.message'),
            submitLabel: t('moderation.reject.action'),
          })
        }
      />
      <Button
        grow
        icon="check"
        label={t('moderation.approve.action')}
        onPress={() =>
          decideCase(record, 'approved', {
            title: t('moderation.approve.title', { name: getName(record) }),
            message: t(`moderation.approve.messages.${category}`),
            submitLabel: t('moderation.approve.action'),
          })
        }
      />
    </>
  );

  return (
    <CaseScreen
      category={category}
      query={query}
      isPending={isPending}
      renderActions={renderActions}
    >
      {record => (
        <>
          {!isPending(record) && <OutcomeNotice rejectReason={record.rejectReason} />}
          {children(record)}
        </>
      )}
    </CaseScreen>
  );
}
