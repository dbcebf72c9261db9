import { useController } from 'react-hook-form';
import { Switch } from 'react-native-paper';

import { ListRow } from '../ListRow';

/**
 * A ListRow with a switch, for a setting that takes effect at once.
 *
 * @param {{title: string, value: boolean, onChange: (value: boolean) => void, disabled?: boolean}} props
 *   Also takes the props of ListRow.
 */
export function SwitchRow({ title, value, onChange, disabled, ...rowProps }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch aria-label={title} value={value} onValueChange={onChange} disabled={disabled} />
      }
      {...rowProps}
    />
  );
}

/** A form field whose value is a boolean. */
export function SwitchField({ name, label, hint }) {
  const { field } = useController({ name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={Boolean(field.value)}
      onChange={field.onChange}
      padded={false}
    />
  );
}
