import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteTeamMemberMutation } from '../../../api/companies';
import {
  MemberRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  useAction,
  useActionMenu,
} from '../../../components';
import { useMemberSearch } from '../../search/useMemberSearch';
import { ROLE_ICONS } from './useTeamMemberMenu';

const ROLES = ['member', 'admin'];

function CandidateRow({ member, companyId }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { runAction } = useAction();
  const showActionMenu = useActionMenu();
  const [inviteTeamMember] = useInviteTeamMemberMutation();

  async function sendInvitation(role) {
    const body = { userId: member.id, role };
    const successMessage = t('companies.invite.sent', { name: member.name });
    if (await runAction(() => inviteTeamMember({ companyId, body }), { successMessage })) {
      navigation.goBack();
    }
  }

  function chooseRole() {
    const actions = ROLES.map(role => ({
      label: t(`companies.invite.withRole.${role}`),
      description: t(`companies.roleDescriptions.${role}`),
      icon: ROLE_ICONS[role],
      onPress: () => sendInvitation(role),
    }));
    showActionMenu({ title: member.name, actions });
  }

  return member.companyId ? (
    <MemberRow
      member={member}
      subtitle={t('companies.invite.alreadyInCompany', { name: member.companyName })}
    />
  ) : (
    <MemberRow member={member} endIcon="account-plus-outline" onPress={chooseRole} />
  );
}

export function InviteTeamMemberScreen({ route }) {
  const { companyId } = route.params;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { query } = useMemberSearch({ q: text }, { listsAll: true });
  const renderMember = useCallback(
    ({ item }) => <CandidateRow member={item} companyId={companyId} />,
    [companyId],
  );

  return (
    <Screen background="surface">
      <ScreenHeader title={t('companies.invite.title')}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={t('companies.invite.search')}
        />
      </ScreenHeader>
      <PagedList
        query={query}
        layout="rows"
        keepPreviousItems
        renderItem={renderMember}
        empty={{
          icon: 'account-search-outline',
          title: t('common.states.noResults'),
          message: t('companies.invite.notFound'),
        }}
      />
    </Screen>
  );
}
