import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../forms/Field';
import { useFormHost } from '../forms/Form';
import { useUploads } from './useUploads';

/**
 * Joins a form field to its uploads. The field is invalid while one is running or has failed.
 * Returns the results of `useFormField` and `useUploads`.
 *
 * @param {import('../forms/Field').FieldProps} fieldProps
 * @param {{purpose: string, multiple: boolean}} options With `multiple` the value is an array of
 *   media records; without, one record or null.
 */
export function useUploadField(fieldProps, { purpose, multiple }) {
  const { t } = useTranslation();
  const { name } = fieldProps;
  const { getValues, setValue, clearErrors } = useFormContext();
  const { trackUpload } = useFormHost();

  const [pickIndexByMediaId] = useState(() => new Map());

  /** A retried upload finishes late, but belongs before the files that were picked after it. */
  function insertInPickOrder(media, { pickIndex }) {
    pickIndexByMediaId.set(media.id, pickIndex);
    const records = getValues(name) ?? [];
    const nextIndex = records.findIndex(({ id }) => pickIndexByMediaId.get(id) > pickIndex);
    const index = nextIndex === -1 ? records.length : nextIndex;
    return [...records.slice(0, index), media, ...records.slice(index)];
  }

  const uploader = useUploads(purpose, (media, upload) =>
    setValue(name, multiple ? insertInPickOrder(media, upload) : media, { shouldDirty: true }),
  );
  const isUploading = uploader.uploads.some(upload => !upload.error);
  const hasFailed = uploader.uploads.some(upload => upload.error);

  const formField = useFormField(fieldProps, {
    emptyMessage: t('common.uploads.required'),
    checkValue() {
      if (hasFailed) {
        return t('common.uploads.resolveFailed');
      }
      return isUploading ? t('common.uploads.inProgress') : undefined;
    },
  });

  useEffect(() => (isUploading ? trackUpload() : undefined), [isUploading, trackUpload]);
  useEffect(() => clearErrors(name), [isUploading, hasFailed, clearErrors, name]);

  return { ...formField, ...uploader };
}
