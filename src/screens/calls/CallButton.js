import { useTranslation } from 'react-i18next';

import { useGetCallPermissionQuery } from '../../api/calls';
import { IconButton } from '../../components';
import { useStartCall } from './useStartCall';

export const CALL_KIND_ICONS = { voice: 'phone-outline', video: 'video-outline' };

/**
 * Calls a member. Where that is not allowed it is dimmed, and a press says why and offers Connect.
 * Its screen calls `useCallPermissionPrefetch`.
 *
 * @param {object} props Also takes the props of IconButton.
 * @param {import('../../api/generated/types').MemberSummary} props.member
 * @param {'voice' | 'video'} props.kind
 */
export function CallButton({ member, kind, ...buttonProps }) {
  const { t } = useTranslation();
  const { currentData: permission } = useGetCallPermissionQuery({ userId: member.id });
  const startCall = useStartCall();
  return (
    <IconButton
      icon={CALL_KIND_ICONS[kind]}
      label={t(`calls.start.${kind}`)}
      color={permission?.refusal ? 'textMuted' : undefined}
      onPress={() => startCall(member, kind)}
      {...buttonProps}
    />
  );
}
