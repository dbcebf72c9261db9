import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteProductMutation, useUpdateProductMutation } from '../../api/products';
import { ActionBar, Button, IconButton, useAction, useActionMenu } from '../../components';
import { ShareLinkButton } from '../../navigation/ShareLinkButton';
import { useReportAction } from '../reports/useReport';
import { SaveProductButton } from './SaveProductButton';

export function ProductHeaderActions({ product }) {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const requestDeletion = useProductDeletion(product);
  const createReportAction = useReportAction();
  const menuActions = [
    !product.viewerRole && createReportAction({ targetType: 'product', targetId: product.id }),
    product.viewerRole === 'admin' && {
      label: t('products.deletion.action'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: requestDeletion,
    },
  ].filter(Boolean);

  return (
    <>
      {!product.viewerRole && <SaveProductButton product={product} />}
      {product.status === 'active' && (
        <ShareLinkButton
          text={t('products.shareText', { title: product.title, company: product.company.name })}
          routeName="ProductDetail"
          params={{ productId: product.id }}
        />
      )}
      {menuActions.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          label={t('common.moreActions')}
          onPress={() => showActionMenu({ actions: menuActions })}
        />
      )}
    </>
  );
}

/** An admin edits and a buyer makes contact. The seller's other members have no action. */
export function ProductActionBar({ product }) {
  if (product.viewerRole === 'admin') {
    return <AdminActionBar product={product} />;
  }
  return product.viewerRole ? null : <BuyerActionBar product={product} />;
}

function getRequestValues({ title, sector, moq, unit, companyId }) {
  return { title, sector, quantity: moq, unit, preferredCompanyId: companyId };
}

function BuyerActionBar({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: productId, contact } = product;
  return (
    <ActionBar>
      <Button
        grow
        variant={contact ? 'outline' : 'primary'}
        label={t('companies.requestOffer')}
        onPress={() => navigation.navigate('RequestEditor', { values: getRequestValues(product) })}
      />
      {contact && (
        <Button
          grow
          icon="message-text-outline"
          label={t('products.contactSeller')}
          onPress={() => navigation.navigate('Chat', { userId: contact.id, productId })}
        />
      )}
    </ActionBar>
  );
}

function AdminActionBar({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isLoading } = useAction();
  const [updateProduct] = useUpdateProductMutation();
  const isHidden = product.status === 'hidden';

  function toggleVisibility() {
    const body = { status: isHidden ? 'active' : 'hidden' };
    runAction(() => updateProduct({ productId: product.id, body }), {
      successMessage: isHidden ? t('products.shown') : t('products.hidden'),
    });
  }

  return (
    <ActionBar>
      <Button
        grow
        variant="outline"
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={isHidden ? t('products.show') : t('products.hide')}
        loading={isLoading}
        onPress={toggleVisibility}
      />
      <Button
        grow
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
      />
    </ActionBar>
  );
}

function useProductDeletion(product) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useAction();
  const [deleteProduct] = useDeleteProductMutation();

  return async function requestDeletion() {
    const isDeleted = await runAction(() => deleteProduct({ productId: product.id }), {
      confirmation: {
        title: t('products.deletion.title'),
        message: t('products.deletion.message', { title: product.title }),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      successMessage: t('products.deletion.done'),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  };
}
