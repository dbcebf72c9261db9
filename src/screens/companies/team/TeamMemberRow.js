import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../utils';
import { LinkedMemberRow } from '../../connections/memberRows';

/** A LinkedMemberRow that shows the member's role. */
export function TeamMemberRow({ member, role = member.companyRole, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <LinkedMemberRow
      member={member}
      subtitle={joinParts([t(`companies.roles.${role}`), member.title])}
      {...rowProps}
    />
  );
}
