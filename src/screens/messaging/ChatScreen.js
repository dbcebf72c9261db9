import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useCallPermissionPrefetch } from '../../api/calls';
import { selectConversation, useGetChatQuery } from '../../api/messaging';
import { isUnavailable, Screen, ScreenHeader, UnavailableState } from '../../components';
import { spacing } from '../../theme';
import { ChatHeader } from './chat/ChatHeader';
import { RestrictionBar } from './chat/RestrictionBar';
import { Timeline } from './chat/Timeline';
import { Composer } from './composer/Composer';

/** Params: `userId`, and optionally a `productId` or an `offerId` to attach to the next message. */
export function ChatScreen({ route }) {
  // A notification can open another member's chat in the same screen.
  return <Chat key={route.params.userId} userId={route.params.userId} />;
}

function Chat({ userId }) {
  const insets = useSafeAreaInsets();
  const chatQuery = useGetChatQuery({ userId }, { refetchOnMountOrArgChange: true });
  useCallPermissionPrefetch(userId);
  const chat = chatQuery.currentData;
  const peer = useSelector(state => chat?.peer ?? selectConversation(state, userId)?.peer);

  if (isUnavailable(chatQuery)) {
    return (
      <Screen>
        <ScreenHeader />
        <UnavailableState />
      </Screen>
    );
  }

  return (
    <Screen>
      <ChatHeader peer={peer} restriction={chat?.restriction} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, for which the composer has its own padding.
        keyboardVerticalOffset={-Math.max(0, insets.bottom - spacing.md)}
        style={styles.fill}
      >
        <Timeline userId={userId} chatQuery={chatQuery} />
        {peer && chat?.restriction && <RestrictionBar peer={peer} restriction={chat.restriction} />}
        {peer && !chat?.restriction && <Composer peer={peer} />}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
