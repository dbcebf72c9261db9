import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useListMembershipsInfiniteQuery } from '../../../api/organisations';
import { getItems } from '../../../api/paging';
import { Avatar, SelectField, SwitchField } from '../../../components';
import { useAccount } from '../../../hooks';

// The most organisations that a member can belong to, so one page holds them all.
const MEMBERSHIP_LIMIT = 100;

/** For the admin of an organisation: in whose name the post appears, and who may read it. */
export function AudienceFields() {
  const { t } = useTranslation();
  const account = useAccount();
  const organisationId = useWatch({ name: 'organisationId' });
  const query = useListMembershipsInfiniteQuery({ role: 'admin', limit: MEMBERSHIP_LIMIT });
  const organisationOptions = getItems(query.data).map(
    ({ organisation: { id, name, logoUrl } }) => ({
      value: id,
      label: name,
      leading: <Avatar name={name} uri={logoUrl} size="tiny" shape="square" />,
    }),
  );
  const ownOption = {
    value: null,
    label: account.name,
    leading: <Avatar name={account.name} uri={account.photoUrl} size="tiny" />,
  };

  return (
    <>
      {organisationOptions.length > 0 && (
        <SelectField
          name="organisationId"
          label={t('feed.composer.postAs')}
          options={[ownOption, ...organisationOptions]}
          markOptional={false}
        />
      )}
      {organisationId && (
        <SwitchField
          name="isPublic"
          label={t('feed.composer.isPublic')}
          hint={t('feed.composer.isPublicHint')}
        />
      )}
    </>
  );
}
