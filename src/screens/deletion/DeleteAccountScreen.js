import { useTranslation } from 'react-i18next';

import { useGetDeletionPreviewQuery } from '../../api/deletion';
import {
  ActionBar,
  Button,
  ListCard,
  ListRow,
  Notice,
  QueryView,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import { useDeleteAccount } from './useDeleteAccount';

const ICON_BY_REMOVED_ITEM = {
  profile: 'card-account-details-outline',
  network: 'account-multiple-outline',
  posts: 'image-multiple-outline',
  messages: 'message-text-outline',
};
const ICON_BY_KEPT_ITEM = {
  offers: 'file-document-outline',
  company: 'storefront-outline',
  others: 'forum-outline',
};
const ICON_BY_EFFECT_TYPE = { company: 'storefront-outline', organisation: 'bank-outline' };
const TONE_BY_OUTCOME = { continues: 'neutral', changes_admin: 'warning', closes: 'error' };

function ItemSection({ name, iconByItem, tone }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`deletion.${name}.title`)} />
      <ListCard>
        {Object.entries(iconByItem).map(([item, icon]) => (
          <ListRow
            key={item}
            icon={icon}
            tone={tone}
            title={t(`deletion.${name}.${item}.title`)}
            subtitle={t(`deletion.${name}.${item}.details`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function EffectList({ effects }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {effects.map(({ type, id, name, outcome }) => (
        <ListRow
          key={`${type}/${id}`}
          icon={ICON_BY_EFFECT_TYPE[type]}
          tone={TONE_BY_OUTCOME[outcome]}
          title={name}
          subtitle={t(`deletion.effects.${type}.${outcome}`)}
        />
      ))}
    </ListCard>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useGetDeletionPreviewQuery(undefined, { refetchOnMountOrArgChange: true });
  const { requestDeletion, isDeleting, error } = useDeleteAccount();
  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <QueryView query={query} skeleton="rows">
        {({ effects }) => (
          <>
            <ScreenContent>
              <Notice
                tone="warning"
                title={t('deletion.warning.title')}
                message={t('deletion.warning.message')}
              />
              {effects.length > 0 && <EffectList effects={effects} />}
              <ItemSection name="removed" iconByItem={ICON_BY_REMOVED_ITEM} tone="primary" />
              <ItemSection name="kept" iconByItem={ICON_BY_KEPT_ITEM} tone="info" />
            </ScreenContent>
            <ActionBar summary={error && <Notice tone="error" message={getErrorMessage(error)} />}>
              <Button
                grow
                variant="dangerFilled"
                label={t('deletion.submit')}
                loading={isDeleting}
                onPress={requestDeletion}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
