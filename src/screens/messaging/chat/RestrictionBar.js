import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnblockMemberMutation } from '../../../api/account';
import { ActionBar, Notice, showErrorToast } from '../../../components';

/** Stands in for the composer, and says why the member cannot write to `peer`. */
export function RestrictionBar({ peer, restriction }) {
  const { t } = useTranslation();
  const [unblockMember, { isLoading }] = useUnblockMemberMutation();
  const unblockAction = {
    label: t('messaging.unblock'),
    disabled: isLoading,
    onPress: () => unblockMember({ userId: peer.id }).unwrap().catch(showErrorToast),
  };

  return (
    <ActionBar>
      <Notice
        tone="neutral"
        icon="account-cancel-outline"
        message={t(`messaging.restrictions.${restriction}`)}
        action={restriction === 'blocked_by_caller' ? unblockAction : undefined}
        style={styles.fill}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
