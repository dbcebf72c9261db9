import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS, MEDIA_PURPOSES } from '../../../api/generated/reference';
import { showErrorToast, useActionMenu, usePlatformErrorHandler } from '../../../components';
import { useAccount } from '../../../hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { PURPOSE_BY_TYPE } from '../../../store/outbox';
import { findFileError } from '../../../utils';
import { useAttachedCard } from './useAttachedCard';

/** The files and the card that go out with the next message. */
export function useAttachments(peer) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { pickers } = usePlatform();
  const showActionMenu = useActionMenu();
  const showPlatformError = usePlatformErrorHandler();
  const card = useAttachedCard();
  const [fileContents, setFileContents] = useState([]);
  const limit = LIMITS.attachmentCount - fileContents.length;

  async function addFiles(type, picking) {
    const files = [(await picking.catch(showPlatformError)) ?? []].flat().slice(0, limit);
    for (const file of files) {
      const error = findFileError(file, PURPOSE_BY_TYPE[type]);
      if (error) {
        showErrorToast(error);
      } else {
        setFileContents(contents => [...contents, { type, file }]);
      }
    }
  }

  function createProductAction({ companyId, companyName }) {
    return {
      label: t('messaging.attach.product', { companyName }),
      icon: 'package-variant-closed',
      onPress: () => navigation.navigate('ChatProductPicker', { userId: peer.id, companyId }),
    };
  }

  function showMenu() {
    const { mimeTypes } = MEDIA_PURPOSES.message_file;
    const fileActions = [
      {
        label: t('common.uploads.choosePhoto'),
        icon: 'image-outline',
        onPress: () => addFiles('image', pickers.pickImages({ limit })),
      },
      {
        label: t('common.uploads.takePhoto'),
        icon: 'camera-outline',
        onPress: () => addFiles('image', pickers.takePhoto()),
      },
      {
        label: t('messaging.types.file'),
        icon: 'file-document-outline',
        onPress: () => addFiles('file', pickers.pickDocuments({ mimeTypes, limit })),
      },
    ];
    const sellers = peer.companyId === account.companyId ? [account] : [account, peer];
    const productActions = sellers.filter(seller => seller.companyId).map(createProductAction);
    const actions = limit > 0 ? [...fileActions, ...productActions] : productActions;
    return showActionMenu({ title: t('messaging.attach.title'), actions });
  }

  return {
    card,
    fileContents,
    contents: card.content ? [...fileContents, card.content] : fileContents,
    isLoadingCard: card.isLoading,
    showMenu,
    removeFile: content => setFileContents(contents => contents.filter(other => other !== content)),
    clear() {
      setFileContents([]);
      card.remove();
    },
  };
}
