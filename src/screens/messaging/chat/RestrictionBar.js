import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, Notice } from '../../../components';
import { useBlockActions } from '../../connections/useBlockActions';

/** Stands in for the composer, and says why the member cannot write to `peer`. */
export function RestrictionBar({ peer, restriction }) {
  const { t } = useTranslation();
  const { unblock, isLoading } = useBlockActions();
  const unblockAction = {
    label: t('messaging.unblock'),
    disabled: isLoading,
    onPress: () => unblock(peer),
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
