import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetChatQuery } from '../../api/messaging';
import { Touchable } from '../../components';
import { useStartCall } from './useStartCall';

const selectPeer = ({ currentData }) => ({ peer: currentData?.peer });

/** Makes a call entry in the Chat screen call the other member again. */
export function CallBackArea({ kind, children }) {
  const { t } = useTranslation();
  const { userId } = useRoute().params;
  const { peer } = useGetChatQuery({ userId }, { selectFromResult: selectPeer });
  const startCall = useStartCall();
  return (
    <Touchable
      accessibilityHint={t('calls.callBackHint')}
      disabled={!peer}
      onPress={() => startCall(peer, kind)}
    >
      {children}
    </Touchable>
  );
}
