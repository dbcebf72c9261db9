import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetVerificationQuery } from '../../api/verification';
import {
  ActionBar,
  Button,
  Card,
  FactTiles,
  FileRow,
  IconTile,
  ListCard,
  ListRow,
  MetaText,
  Notice,
  QueryView,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
  Stack,
  Text,
} from '../../components';
import { useFormatters } from '../../hooks';
import { spacing } from '../../theme';
import { STATUS_APPEARANCES } from './statuses';

const ICON_BY_STEP = {
  submit: 'file-upload-outline',
  review: 'account-search-outline',
  badge: 'check-decagram-outline',
};

export function VerificationScreen({ route, navigation }) {
  const { companyId } = route.params;
  const { t } = useTranslation();
  // The documents' links expire, so each visit asks for new ones.
  const query = useGetVerificationQuery({ companyId }, { refetchOnMountOrArgChange: true });
  return (
    <Screen>
      <ScreenHeader title={t('verification.title')} />
      <QueryView query={query}>
        {verification => (
          <>
            <ScreenContent onRefresh={query.refetch}>
              <StatusCard verification={verification} />
              {verification.status === 'none' ? (
                <Steps />
              ) : (
                <Submission verification={verification} />
              )}
            </ScreenContent>
            <ActionBar>
              <Button
                grow
                variant={['none', 'rejected'].includes(verification.status) ? 'primary' : 'outline'}
                label={t(`verification.statuses.${verification.status}.action`)}
                onPress={() => navigation.navigate('VerificationEditor', { companyId })}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function StatusCard({ verification: { status, rejectReason } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack align="center" gap="sm" style={styles.status}>
        <IconTile {...STATUS_APPEARANCES[status]} size="large" />
        <Text role="heading" variant="heading" align="center">
          {t(`verification.statuses.${status}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`verification.statuses.${status}.message`)}
        </Text>
      </Stack>
      {rejectReason && (
        <Notice tone="error" title={t('verification.reason')} message={rejectReason} />
      )}
    </Card>
  );
}

function Steps() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('verification.steps.title')} />
      <ListCard>
        {Object.entries(ICON_BY_STEP).map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            tone="primary"
            title={t(`verification.steps.${step}.title`)}
            subtitle={t(`verification.steps.${step}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function Submission({ verification }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { taxNumber, submittedAt, decidedAt, documents } = verification;
  return (
    <>
      <SectionHeader title={t('verification.submission')} />
      <Card>
        <FactTiles
          facts={[
            { label: t('verification.fields.taxNumber'), value: taxNumber },
            { label: t('verification.submittedAt'), value: formatDate(submittedAt) },
            decidedAt && { label: t('verification.decidedAt'), value: formatDate(decidedAt) },
          ]}
        />
        {documents.map(media => (
          <FileRow key={media.id} media={media} />
        ))}
      </Card>
      <MetaText icon="lock-outline" numberOfLines={undefined}>
        {t('verification.privacy')}
      </MetaText>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm },
});
