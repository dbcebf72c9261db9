export { useGetDeletionPreviewQuery } from './generated/deletion';
