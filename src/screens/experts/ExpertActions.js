import { useNavigation } from '@react-navigation/native';

import { ActionBar, EditButton } from '../../components';
import { useAccount } from '../../hooks';
import { CallButton } from '../calls/CallButton';
import { MessageButton } from '../network/CardActions';

export function ExpertActions({ member }) {
  const navigation = useNavigation();
  if (useAccount().id === member.id) {
    return (
      <ActionBar>
        <EditButton onPress={() => navigation.navigate('ExpertApplication')} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <MessageButton userId={member.id} />
      <CallButton member={member} kind="voice" size="large" />
      <CallButton member={member} kind="video" size="large" />
    </ActionBar>
  );
}
