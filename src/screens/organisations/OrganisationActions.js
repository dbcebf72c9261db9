import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useCancelJoinRequestMutation,
  useRemoveOrganisationMemberMutation,
  useRequestMembershipMutation,
} from '../../api/organisations';
import {
  ActionBar,
  Button,
  EditButton,
  IconButton,
  Notice,
  useAction,
  useActionMenu,
} from '../../components';
import { useAccount } from '../../hooks';
import { ShareLinkButton } from '../../navigation/ShareLinkButton';

function useLeaveOrganisation({ id: organisationId, name, memberCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId } = useAccount();
  const { runAction } = useAction();
  const [removeMember] = useRemoveOrganisationMemberMutation();

  return async function requestLeave() {
    const hasLeft = await runAction(() => removeMember({ organisationId, userId }), {
      confirmation: {
        title: t('organisations.leave.title', { name }),
        message:
          memberCount === 1
            ? t('organisations.leave.closingMessage')
            : t('organisations.leave.message'),
        confirmLabel: t('organisations.leave.action'),
        destructive: true,
      },
      successMessage: t('organisations.leave.done'),
    });
    if (hasLeft) {
      navigation.goBack();
    }
  };
}

export function OrganisationHeaderActions({ organisation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const requestLeave = useLeaveOrganisation(organisation);
  const { name, status, viewerRole } = organisation;
  const params = { organisationId: organisation.id };
  const actions = [
    viewerRole === 'admin' && {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('OrganisationEditor', params),
    },
    {
      label: t('organisations.leave.action'),
      icon: 'exit-to-app',
      destructive: true,
      onPress: requestLeave,
    },
  ];
  return (
    <>
      {status === 'listed' && (
        <ShareLinkButton
          text={t('network.card.shareText', { name })}
          routeName="Organisation"
          params={params}
        />
      )}
      {viewerRole && (
        <IconButton
          icon="dots-horizontal"
          label={t('common.moreActions')}
          onPress={() => showActionMenu({ title: name, actions })}
        />
      )}
    </>
  );
}

function JoinBar({ organisationId, hasRequested }) {
  const { t } = useTranslation();
  const { runAction, isLoading } = useAction();
  const [requestMembership] = useRequestMembershipMutation();
  const [cancelJoinRequest] = useCancelJoinRequestMutation();
  const toggleRequest = hasRequested ? cancelJoinRequest : requestMembership;
  return (
    <ActionBar
      summary={
        hasRequested && (
          <Notice tone="warning" icon="clock-outline" message={t('organisations.join.pending')} />
        )
      }
    >
      <Button
        grow
        variant={hasRequested ? 'outline' : 'primary'}
        label={hasRequested ? t('organisations.join.cancel') : t('organisations.join.action')}
        loading={isLoading}
        onPress={() => runAction(() => toggleRequest({ organisationId }))}
      />
    </ActionBar>
  );
}

/** An admin edits and a visitor asks to join. An ordinary member has no action. */
export function OrganisationActionBar({ organisation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: organisationId, status, viewerRole, hasRequested } = organisation;
  if (viewerRole === 'admin') {
    return (
      <ActionBar>
        <EditButton onPress={() => navigation.navigate('OrganisationEditor', { organisationId })} />
        <Button
          grow
          label={t('feed.organisation.write')}
          onPress={() => navigation.navigate('PostComposer', { organisationId })}
        />
      </ActionBar>
    );
  }
  const mayJoin = !viewerRole && status === 'listed';
  return mayJoin && <JoinBar organisationId={organisationId} hasRequested={hasRequested} />;
}
