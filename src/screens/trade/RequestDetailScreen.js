import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetRequestQuery, useMarkRequestSeenMutation } from '../../api/trade';
import {
  ActionBar,
  Button,
  IconButton,
  Notice,
  RecordScreen,
  Screen,
  ScreenContent,
  ScreenHeader,
  useActionMenu,
} from '../../components';
import { RequestOffers } from './RequestOffers';
import { RequestOverview } from './RequestOverview';
import { RestrictionNotice } from './RestrictionNotice';
import { useRequestActions } from './useRequestActions';

export function RequestDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetRequestQuery({ requestId: route.params.requestId });
  return (
    <RecordScreen query={query} title={t('trade.request.title')}>
      {request => <RequestDetail request={request} onRefresh={query.refetch} />}
    </RecordScreen>
  );
}

function useMarkSeen(request) {
  const [markRequestSeen] = useMarkRequestSeenMutation();
  const isUnseen = request.match?.isNew && request.restriction !== 'admin_required';
  useEffect(() => {
    if (isUnseen) {
      markRequestSeen({ requestId: request.id });
    }
  }, [isUnseen, markRequestSeen, request.id]);
}

/** Returns the actions that get a button, the main one last. The menu holds the others too. */
function getBarActions(request, actions) {
  const barActions =
    request.status === 'expired'
      ? [actions.extend]
      : [actions.dismiss, actions.restore, actions.offer ?? actions.edit];
  return barActions.filter(Boolean);
}

function RequestDetail({ request, onRefresh }) {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const actions = useRequestActions(request);
  const barActions = getBarActions(request, actions);
  const menuActions = Object.values(actions).filter(action => !barActions.includes(action));
  const hasLapsed = request.status === 'expired' || request.status === 'closed';
  useMarkSeen(request);

  return (
    <Screen>
      <ScreenHeader
        title={t('trade.request.title')}
        actions={
          menuActions.length > 0 && (
            <IconButton
              icon="dots-horizontal"
              label={t('common.moreActions')}
              onPress={() => showActionMenu({ actions: menuActions })}
            />
          )
        }
      />
      <ScreenContent onRefresh={onRefresh}>
        {hasLapsed && <Notice tone="neutral" message={t(`trade.lapsed.${request.status}`)} />}
        <RestrictionNotice restriction={request.restriction} />
        <RequestOverview request={request} />
        <RequestOffers request={request} />
      </ScreenContent>
      {barActions.length > 0 && (
        <ActionBar>
          {barActions.map(({ label, onPress }, index) => {
            const isMain = index === barActions.length - 1;
            const variant = isMain ? 'primary' : 'outline';
            return (
              <Button key={label} label={label} variant={variant} grow={isMain} onPress={onPress} />
            );
          })}
        </ActionBar>
      )}
    </Screen>
  );
}
