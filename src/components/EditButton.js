import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The Edit button of a record's ActionBar. Also takes the props of Button. */
export function EditButton(buttonProps) {
  const { t } = useTranslation();
  return (
    <Button
      grow
      variant="outline"
      icon="pencil-outline"
      label={t('common.edit')}
      {...buttonProps}
    />
  );
}
