import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { containsText } from '../../utils';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { SearchField } from '../SearchField';
import { Stack } from '../Stack';
import { EmptyState } from '../states/EmptyState';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

/**
 * @typedef {object} Option
 * @property {unknown} value
 * @property {string} label
 * @property {string} [description]
 * @property {import('react').ReactNode} [leading] Such as a Flag.
 */

function OptionRow({ option, multiple, isSelected, disabled, onPress }) {
  const icons = multiple
    ? { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' }
    : { selected: 'check' };
  const icon = isSelected ? icons.selected : icons.unselected;
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {option.leading}
      <Stack gap="none" grow>
        <Text weight={isSelected ? 'semiBold' : 'medium'} color={isSelected ? 'primary' : 'text'}>
          {option.label}
        </Text>
        {option.description && (
          <Text variant="secondary" color="textMuted">
            {option.description}
          </Text>
        )}
      </Stack>
      {icon && <Icon name={icon} size="large" color={isSelected ? 'primary' : 'textMuted'} />}
    </Touchable>
  );
}

/**
 * A sheet of choices, searchable when long. A single choice closes it. With `multiple`, `value` is
 * an array and `onChange` is called on each toggle.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose Called once, after the closing animation.
 * @param {string} props.title
 * @param {Option[]} props.options
 * @param {unknown} props.value
 * @param {(value: any) => void} props.onChange
 * @param {boolean} [props.multiple]
 * @param {number} [props.maxCount]
 */
export function OptionSheet({
  visible,
  onClose,
  title,
  options,
  value,
  onChange,
  multiple = false,
  maxCount,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isClosing, setIsClosing] = useState(false);
  const selectedValues = multiple ? value : [value];
  const isFull = multiple && selectedValues.length >= maxCount;
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter(({ label, description = '' }) =>
    containsText(`${label} ${description}`, query),
  );

  function selectOption(optionValue) {
    if (!multiple) {
      onChange(optionValue);
      setIsClosing(true);
    } else if (value.includes(optionValue)) {
      onChange(value.filter(selectedValue => selectedValue !== optionValue));
    } else {
      onChange([...value, optionValue]);
    }
  }

  function handleClose() {
    setQuery('');
    setIsClosing(false);
    onClose();
  }

  return (
    <Sheet
      visible={visible && !isClosing}
      onClose={handleClose}
      title={maxCount ? `${title} · ${selectedValues.length} / ${maxCount}` : title}
      padded={false}
      tall={isSearchable}
      header={
        isSearchable && (
          <SearchField value={query} onChangeText={setQuery} placeholder={t('common.search')} />
        )
      }
      footer={
        multiple && <Button label={t('common.done')} grow onPress={() => setIsClosing(true)} />
      }
    >
      {matches.map(option => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <OptionRow
            key={String(option.value)}
            option={option}
            multiple={multiple}
            isSelected={isSelected}
            disabled={isFull && !isSelected}
            onPress={() => selectOption(option.value)}
          />
        );
      })}
      {matches.length === 0 && (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common.states.noResults')}
          message={t('common.states.noResultsHint')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.45 },
});
