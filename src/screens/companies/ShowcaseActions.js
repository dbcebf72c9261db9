import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, EditButton, IconButton, useActionMenu } from '../../components';
import { ShareLinkButton } from '../../navigation/ShareLinkButton';
import { useReportAction } from '../reports/useReport';
import { useSanctions } from '../reports/useSanctions';

export function ShowcaseHeaderActions({ company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const createReportAction = useReportAction();
  const { listCompanyActions } = useSanctions();
  const params = { companyId: company.id };
  const menuActions = [
    company.viewerRole && {
      label: t('companies.tabs.team'),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate('Team', params),
    },
    company.viewerRole === 'admin' && {
      label: t('verification.title'),
      icon: 'check-decagram-outline',
      onPress: () => navigation.navigate('Verification', params),
    },
    !company.viewerRole && createReportAction({ targetType: 'company', targetId: company.id }),
    ...listCompanyActions(company),
  ].filter(Boolean);

  return (
    <>
      <ShareLinkButton
        text={t('companies.shareText', { name: company.name })}
        routeName="Showcase"
        params={params}
      />
      {menuActions.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          label={t('common.moreActions')}
          onPress={() => showActionMenu({ title: company.name, actions: menuActions })}
        />
      )}
    </>
  );
}

/** An admin edits and a visitor makes contact. The company's other members have no action. */
export function ShowcaseActionBar({ company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: companyId, contact, viewerRole } = company;
  const requestValues = { sector: company.sectors[0] ?? null, preferredCompanyId: companyId };

  if (viewerRole === 'admin') {
    return (
      <ActionBar>
        <EditButton onPress={() => navigation.navigate('CompanyEditor', { companyId })} />
        <Button
          grow
          icon="plus"
          label={t('products.add')}
          onPress={() => navigation.navigate('ProductEditor')}
        />
      </ActionBar>
    );
  }
  return viewerRole ? null : (
    <ActionBar>
      {contact && (
        <Button
          grow
          variant="outline"
          icon="message-text-outline"
          label={t('companies.message')}
          onPress={() => navigation.navigate('Chat', { userId: contact.id })}
        />
      )}
      <Button
        grow
        label={t('companies.requestOffer')}
        onPress={() => navigation.navigate('RequestEditor', { values: requestValues })}
      />
    </ActionBar>
  );
}
