import { useTranslation } from 'react-i18next';

import { Badge, Row } from '../../components';

const APPEARANCE_BY_KIND = {
  chamber: { tone: 'info', icon: 'bank-outline' },
  association: { tone: 'info', icon: 'handshake-outline' },
  community: { tone: 'neutral', icon: 'account-group-outline' },
};
const TONE_BY_STATUS = { pending: 'warning', rejected: 'error' };

/** The kind of an organisation, its status unless it is listed, and the viewer's `role` in it. */
export function OrganisationBadges({ organisation: { kind, status }, role }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Badge {...APPEARANCE_BY_KIND[kind]} label={t(`organisations.kinds.${kind}`)} />
      {status !== 'listed' && (
        <Badge tone={TONE_BY_STATUS[status]} label={t(`organisations.statuses.${status}.label`)} />
      )}
      {role && <Badge tone="success" label={t(`organisations.roles.${role}`)} />}
    </Row>
  );
}
