import { Card, FileRow, SectionHeader } from '../../../components';

export function DocumentsSection({ title, documents }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {documents.map(media => (
          <FileRow key={media.id} media={media} />
        ))}
      </Card>
    </>
  );
}
