import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet, useReferenceOptions } from '../../components';
import { useAccountSetting } from '../../hooks/useAccountSetting';
import { useAppliedLanguage } from '../../hooks/useAppliedLanguage';

function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const [language, saveLanguage] = useAccountSetting('language');
  useAppliedLanguage(language);
  return (
    <ChoiceRow
      icon="earth"
      title={t('profile.language')}
      options={useReferenceOptions('languages')}
      value={language}
      onChange={saveLanguage}
    />
  );
}

export function BaseCurrencyRow() {
  const { t } = useTranslation();
  const [baseCurrency, saveBaseCurrency] = useAccountSetting('baseCurrency');
  return (
    <ChoiceRow
      icon="cash-multiple"
      title={t('profile.baseCurrency')}
      options={useReferenceOptions('currencies')}
      value={baseCurrency}
      onChange={saveBaseCurrency}
    />
  );
}
