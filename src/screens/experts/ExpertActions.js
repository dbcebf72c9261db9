import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../components';
import { useAccount } from '../../hooks';
import { CallButton } from '../calls/CallButton';
import { MessageButton } from '../network/CardActions';

export function ExpertActions({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAccount().id === member.id) {
    return (
      <ActionBar>
        <Button
          grow
          variant="outline"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ExpertApplication')}
        />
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
