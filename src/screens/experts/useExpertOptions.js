import { useTranslation } from 'react-i18next';

import { EXPERT_LANGUAGES, EXPERT_TYPES } from '../../api/generated/reference';

/** Returns the expert types and working languages as translated options. */
export function useExpertOptions() {
  const { t } = useTranslation();
  return {
    typeOptions: EXPERT_TYPES.map(value => ({ value, label: t(`experts.types.${value}`) })),
    languageOptions: EXPERT_LANGUAGES.map(value => ({
      value,
      label: t(`experts.languages.${value}`),
    })),
    formatLanguages: languages => languages.map(code => t(`experts.languages.${code}`)).join(', '),
  };
}
