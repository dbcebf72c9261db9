import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SwitchRow } from '../../components';
import {
  automaticTranslationChanged,
  selectIsTranslationAutomatic,
} from '../../store/translationSlice';

export function AutomaticTranslationRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <SwitchRow
      icon="translate"
      title={t('translation.automatic')}
      value={useSelector(selectIsTranslationAutomatic)}
      onChange={isAutomatic => dispatch(automaticTranslationChanged(isAutomatic))}
    />
  );
}
