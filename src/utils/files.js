import { MEDIA_PURPOSES } from '../api/generated/reference';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const FILE_TYPE_NAMES = {
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/webp': 'WebP',
  'video/mp4': 'MP4',
  'video/quicktime': 'MOV',
  'audio/mp4': 'M4A',
  'application/pdf': 'PDF',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': 'DOCX',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'XLSX',
};

/** Returns the short name of `mimeType`, such as `PDF`. */
export function getFileTypeName(mimeType) {
  return FILE_TYPE_NAMES[mimeType];
}

/** Returns what an upload for `purpose` may be: `{acceptedTypes: 'PDF, JPEG', limit: 10}`, in megabytes. */
export function describePurpose(purpose) {
  const { mimeTypes, maxBytes } = MEDIA_PURPOSES[purpose];
  return {
    acceptedTypes: mimeTypes.map(getFileTypeName).join(', '),
    limit: maxBytes / BYTES_PER_MEGABYTE,
  };
}

/**
 * Checks `file` before an upload. Returns null, or the error that the API would answer with.
 *
 * @param {import('../platform/types').LocalFile} file
 * @param {keyof typeof MEDIA_PURPOSES} purpose
 * @returns {{code: string, details?: object} | null}
 */
export function findFileError(file, purpose) {
  const { mimeTypes, maxBytes, maxDurationSeconds } = MEDIA_PURPOSES[purpose];
  const { acceptedTypes, limit } = describePurpose(purpose);
  if (!mimeTypes.includes(file.mimeType)) {
    return { code: 'unsupported_file_type', details: { acceptedTypes } };
  }
  if (file.size === 0) {
    return { code: 'empty_file' };
  }
  if (file.size > maxBytes) {
    return { code: 'file_too_large', details: { limit } };
  }
  if (maxDurationSeconds && Math.round(file.durationMs / 1000) > maxDurationSeconds) {
    return { code: 'recording_too_long', details: { limit: maxDurationSeconds } };
  }
  return null;
}
