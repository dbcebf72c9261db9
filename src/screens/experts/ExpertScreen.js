import { useTranslation } from 'react-i18next';

import { useCallPermissionPrefetch } from '../../api/calls';
import { useGetExpertQuery } from '../../api/experts';
import {
  Badge,
  Card,
  FileRow,
  ListCard,
  ListRow,
  MetaText,
  QueryView,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { useAccount, useFormatters } from '../../hooks';
import { ShareLinkButton } from '../../navigation/ShareLinkButton';
import { IdentityCard, IdentitySkeleton } from '../network/IdentityCard';
import { ExpertActions } from './ExpertActions';
import { useExpertOptions } from './useExpertOptions';

export function ExpertScreen({ route, navigation }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const { formatCountries, formatDate } = useFormatters();
  const { formatLanguages } = useExpertOptions();
  const query = useGetExpertQuery({ userId });
  useCallPermissionPrefetch(useAccount().id === userId ? null : userId);

  const renderExpert = expert => (
    <>
      <ScreenContent onRefresh={query.refetch}>
        <IdentityCard member={expert.member} position={t(`experts.types.${expert.type}`)}>
          <Badge tone="secondary" icon="certificate-outline" label={t('experts.certified')} />
        </IdentityCard>
        <ListCard>
          <ListRow
            icon="translate"
            title={t('experts.fields.languages')}
            subtitle={formatLanguages(expert.languages)}
          />
          <ListRow
            icon="earth"
            title={t('experts.fields.countries')}
            subtitle={formatCountries(expert.countries)}
          />
          <ListRow
            icon="card-account-details-outline"
            title={t('network.card.title')}
            onPress={() => navigation.push('BusinessCard', { userId })}
          />
        </ListCard>
        <SectionHeader title={t('experts.fields.certificates')} />
        <Card>
          {expert.certificates.map(media => (
            <FileRow key={media.id} media={media} />
          ))}
          <MetaText icon="shield-check-outline" color="secondary" numberOfLines={2}>
            {t('experts.checkedOn', { date: formatDate(expert.decidedAt, { withYear: true }) })}
          </MetaText>
        </Card>
      </ScreenContent>
      <ExpertActions member={expert.member} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('experts.profile')}
        actions={
          query.isSuccess && (
            <ShareLinkButton
              text={t('network.card.shareText', { name: query.data.member.name })}
              routeName="Expert"
              params={{ userId }}
            />
          )
        }
      />
      <QueryView query={query} skeleton={<IdentitySkeleton />}>
        {renderExpert}
      </QueryView>
    </Screen>
  );
}
