import { useTranslation } from 'react-i18next';

import { ORGANISATION_KINDS } from '../../api/generated/reference';

export function useKindOptions() {
  const { t } = useTranslation();
  return ORGANISATION_KINDS.map(value => ({ value, label: t(`organisations.kinds.${value}`) }));
}
