import { errorCodes, isKnownType, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { describeFile, sanitizeFileName, toPath } from './fileSystem';
import { PlatformError } from './PlatformError';

// iOS filters by uniform type identifier, and Android by MIME type.
function toPickerType(mimeType) {
  return Platform.OS === 'ios'
    ? isKnownType({ kind: 'mimeType', value: mimeType }).UTType
    : mimeType;
}

// A picked document can be a content:// address, or a temporary file that the system deletes.
async function copyDocument(document) {
  const name = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: sanitizeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new PlatformError('failed', copy.copyError);
  }
  const mimeType = document.type ?? 'application/octet-stream';
  return describeFile(toPath(copy.localUri), { name, mimeType });
}

export async function pickDocuments({ mimeTypes, limit = 1 }) {
  try {
    const type = mimeTypes.map(toPickerType);
    const documents = await pick({ type, allowMultiSelection: limit > 1 });
    return await Promise.all(documents.slice(0, limit).map(copyDocument));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
