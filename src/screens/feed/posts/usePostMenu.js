import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeletePostMutation } from '../../../api/feed';
import { showErrorToast, useAction, useActionMenu } from '../../../components';
import { useAccount } from '../../../hooks';
import { createLink } from '../../../navigation/links';
import { usePlatform } from '../../../platform/PlatformContext';
import { useBlockActions } from '../../connections/useBlockActions';
import { useReportAction } from '../../reports/useReport';

/** Returns `showPostMenu(post)`, which resolves once the chosen action has finished. */
export function usePostMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { sharing } = usePlatform();
  const showActionMenu = useActionMenu();
  const createReportAction = useReportAction();
  const { block } = useBlockActions();
  const { runAction } = useAction();
  const [deletePost] = useDeletePostMutation();

  function sharePost({ id, author, organisation }) {
    const text = t('feed.post.shareText', { name: (organisation ?? author).name });
    sharing.shareText({ text, url: createLink('Post', { postId: id }) }).catch(showErrorToast);
  }

  function confirmDeletion(postId, recordType) {
    return runAction(() => deletePost({ postId }), {
      confirmation: {
        title: t(`feed.${recordType}.deleteTitle`),
        message: t('feed.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      successMessage: t(`feed.${recordType}.deleted`),
    });
  }

  return function showPostMenu(post) {
    const { id, author } = post;
    const recordType = post.kind === 'story' ? 'story' : 'post';
    const isOwn = author.id === account.id;
    const canShare = recordType === 'post' && post.isPublic && !post.isUnderReview;
    const actions = [
      !isOwn && {
        label: t('feed.post.message'),
        icon: 'message-text-outline',
        onPress: () => navigation.navigate('Chat', { userId: author.id }),
      },
      author.companyId && {
        label: t('feed.post.viewCompany'),
        description: author.companyName,
        icon: 'domain',
        onPress: () => navigation.navigate('Showcase', { companyId: author.companyId }),
      },
      canShare && {
        label: t('common.share'),
        icon: 'share-variant-outline',
        onPress: () => sharePost(post),
      },
      !isOwn && createReportAction({ targetType: recordType, targetId: id }),
      !isOwn && {
        label: t('feed.post.blockAuthor'),
        icon: 'account-cancel-outline',
        destructive: true,
        onPress: () => block(author),
      },
      post.canDelete && {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: () => confirmDeletion(id, recordType),
      },
    ];
    return showActionMenu({ actions });
  };
}
