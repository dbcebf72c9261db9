import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDecideReportCaseMutation } from '../../../api/moderation';
import { Button, SwitchField } from '../../../components';
import { useDecision } from '../../reports/useDecision';

export function ReportActions({ record }) {
  const { id: caseId, version, targetType, author, canSuspendAuthor } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDecision = useDecision();
  const [decideReportCase] = useDecideReportCaseMutation();

  async function decideCase(outcome, options) {
    const sendDecision = values =>
      decideReportCase({ caseId, body: { version, outcome, ...values } });
    if (await requestDecision({ outcome, sendDecision, ...options })) {
      navigation.goBack();
    }
  }

  const dismissReports = () =>
    decideCase('dismissed', {
      title: t('moderation.dismiss.title'),
      message: t('moderation.dismiss.message'),
      submitLabel: t('moderation.dismiss.action'),
    });

  const upholdReports = () =>
    decideCase('upheld', {
      title: t('moderation.uphold.title'),
      message: t(`moderation.uphold.messages.${targetType}`),
      submitLabel: t('moderation.uphold.submit'),
      fields: canSuspendAuthor && (
        <SwitchField
          name="suspendAuthor"
          label={t('moderation.uphold.suspendAuthor', { name: author.name })}
        />
      ),
    });

  return (
    <>
      <Button
        grow
        variant="outline"
        label={t('moderation.dismiss.action')}
        onPress={dismissReports}
      />
      <Button grow label={t('moderation.uphold.action')} onPress={upholdReports} />
    </>
  );
}
