import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  COUNTRIES,
  CURRENCIES,
  INCOTERMS,
  LANGUAGES,
  LIMITS,
  SECTORS,
  UNITS,
} from '../../api/generated/reference';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n';
import { Flag } from '../Flag';
import { SelectField } from './SelectField';

const OPTION_BUILDERS = {
  countries: t =>
    COUNTRIES.map(value => ({
      value,
      label: t(`reference.countries.${value}`),
      leading: <Flag country={value} />,
    })),
  currencies: t =>
    CURRENCIES.map(value => ({
      value,
      label: value,
      description: t(`reference.currencies.${value}`),
      leading: <Flag currency={value} />,
    })),
  incoterms: t =>
    INCOTERMS.map(value => ({
      value,
      label: value,
      description: t(`reference.incoterms.${value}`),
    })),
  languages: () => LANGUAGES.map(value => ({ value, label: NATIVE_LANGUAGE_NAMES[value] })),
  sectors: t => SECTORS.map(value => ({ value, label: t(`reference.sectors.${value}`) })),
  units: t => UNITS.map(value => ({ value, label: t(`reference.units.${value}`) })),
};

/**
 * Returns a reference list as translated options, for an OptionSheet or a ChipRow.
 *
 * @param {keyof typeof OPTION_BUILDERS} listName
 */
export function useReferenceOptions(listName) {
  const { t } = useTranslation();
  return useMemo(() => OPTION_BUILDERS[listName](t), [listName, t]);
}

/** A SelectField of the seven countries. Like the fields below, it also takes `multiple`. */
export function CountryField(props) {
  return <SelectField options={useReferenceOptions('countries')} {...props} />;
}

export function CurrencyField(props) {
  return <SelectField options={useReferenceOptions('currencies')} {...props} />;
}

export function IncotermField(props) {
  return <SelectField options={useReferenceOptions('incoterms')} {...props} />;
}

export function LanguageField(props) {
  return <SelectField options={useReferenceOptions('languages')} {...props} />;
}

export function UnitField(props) {
  return <SelectField options={useReferenceOptions('units')} {...props} />;
}

export function SectorField(props) {
  return <SelectField options={useReferenceOptions('sectors')} {...props} />;
}

/** Several sectors, up to the API's limit. */
export function SectorsField(props) {
  return <SectorField multiple maxCount={LIMITS.sectorCount} {...props} />;
}
