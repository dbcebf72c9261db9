import { useTranslation } from 'react-i18next';

import { ExpandableText, Notice } from '../../../components';
import { TranslatedText } from '../../translation/TranslatedText';

/**
 * A post's review notice, folded text and translation. Put it in a Stack or a Card.
 *
 * @param {{post: object, lineCount?: number, showsOriginal?: boolean}} props `showsOriginal` is
 *   false where the text is already on screen.
 */
export function PostText({ post, lineCount, showsOriginal = true }) {
  const { t } = useTranslation();
  const { id, text, sourceLang, isUnderReview } = post;
  return (
    <>
      {isUnderReview && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          title={t('feed.review.title')}
          message={t('feed.review.message')}
        />
      )}
      {showsOriginal && text !== '' && (
        <ExpandableText lineCount={lineCount}>{text}</ExpandableText>
      )}
      <TranslatedText sourceType="post" sourceId={id} sourceLang={sourceLang} texts={{ text }} />
    </>
  );
}
