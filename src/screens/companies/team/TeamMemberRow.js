import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '../../../components';
import { joinParts } from '../../../utils';

/** A member with their role. It opens their card. Also takes the props of MemberRow. */
export function TeamMemberRow({ member, role = member.companyRole, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MemberRow
      member={member}
      subtitle={joinParts([t(`companies.roles.${role}`), member.title])}
      onPress={() => navigation.push('BusinessCard', { userId: member.id })}
      {...rowProps}
    />
  );
}
