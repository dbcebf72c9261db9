import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components';
import { PostList } from './posts/PostList';

/** The body of an organisation's page: `header`, then the posts of `query`. */
export function OrganisationPosts({ organisation: { id, viewerRole }, query, header, onRefresh }) {
  const { t } = useTranslation();
  const filter = useMemo(() => ({ organisationId: id }), [id]);
  return (
    <PostList
      query={query}
      filter={filter}
      header={
        <>
          {header}
          <SectionHeader title={t('feed.organisation.posts')} />
        </>
      }
      empty={{ message: t(`feed.organisation.empty.${viewerRole ?? 'visitor'}`) }}
      onRefresh={onRefresh}
    />
  );
}
