import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../api/account';
import {
  ListCard,
  ListRow,
  MetaText,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { useAccount } from '../../hooks';
import { useSignOut } from '../../hooks/useSignOut';
import { TeamInvitationsRow } from '../companies/team/InvitationLinks';
import { ExpertProfileRow } from '../experts/ExpertProfileRow';
import { ModerationCard } from '../moderation/ModerationCard';
import { NotificationBell } from '../notifications/NotificationBell';
import { AutomaticTranslationRow } from '../translation/AutomaticTranslationRow';
import { ProfileCard } from './ProfileCard';
import { BaseCurrencyRow, LanguageRow } from './SettingRows';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { companyId, companyName, companyRole } = useAccount();
  const { refetch } = useGetAccountQuery();
  const { requestSignOut, isSigningOut } = useSignOut();
  return (
    <Screen>
      <ScreenHeader large title={t('navigation.tabs.Profile')} actions={<NotificationBell />} />
      <ScreenContent onRefresh={refetch}>
        <ProfileCard />
        <ModerationCard />

        <SectionHeader title={t('profile.sections.business')} />
        <ListCard>
          {companyId ? (
            <ListRow
              icon="storefront-outline"
              tone="primary"
              title={t('profile.myCompany')}
              subtitle={<MetaText variant="secondary">{companyName}</MetaText>}
              onPress={() => navigation.navigate('Showcase', { companyId })}
            />
          ) : (
            <ListRow
              icon="store-plus-outline"
              tone="primary"
              title={t('profile.createCompany')}
              subtitle={t('profile.createCompanyHint')}
              onPress={() => navigation.navigate('CompanyEditor')}
            />
          )}
          {!companyId && <TeamInvitationsRow />}
          {companyRole === 'admin' && (
            <ListRow
              icon="check-decagram-outline"
              tone="info"
              title={t('verification.title')}
              onPress={() => navigation.navigate('Verification', { companyId })}
            />
          )}
          <ExpertProfileRow />
          <ListRow
            icon="heart-outline"
            tone="primary"
            title={t('catalogue.saved.title')}
            onPress={() => navigation.navigate('SavedProducts')}
          />
        </ListCard>

        <SectionHeader title={t('profile.sections.settings')} />
        <ListCard>
          <LanguageRow />
          <AutomaticTranslationRow />
          <BaseCurrencyRow />
          <ListRow
            icon="bell-outline"
            title={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="account-cancel-outline"
            title={t('profile.blocked.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </ListCard>

        <SectionHeader title={t('profile.sections.account')} />
        <ListCard>
          <ListRow
            icon="information-outline"
            title={t('profile.about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="logout"
            title={t('auth.signOut.action')}
            endIcon={null}
            disabled={isSigningOut}
            onPress={requestSignOut}
          />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={t('deletion.entry')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
