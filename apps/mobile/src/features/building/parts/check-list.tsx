import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { Checkbox, Column, Field, Input, Text, type FieldProps, type Option } from '../../../ui';

const MOST_SHOWN = 12;

interface CheckListProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  empty?: string;
}

export function toggled<Value>(list: readonly Value[], value: Value): Value[] {
  return list.includes(value) ? list.filter((other) => other !== value) : [...list, value];
}

/** Any number of choices. A long list shows those chosen, and finds the others by search. */
export function CheckList<Value>({ options, value, onChange, empty, ...field }: CheckListProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const found = options.filter(({ label }) => label.toLowerCase().includes(search.trim().toLowerCase()));
  const shown = found.filter((option, index) => index < MOST_SHOWN || value.includes(option.value));
  return (
    <Field {...field}>
      {options.length > MOST_SHOWN && (
        <Input
          label={`Search ${field.label.toLowerCase()}`}
          hideLabel
          placeholder="Search"
          kind="search"
          icon={Search}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Column gap="none" role="group" aria-label={field.label}>
        {shown.map((option) => (
          <Checkbox
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            value={value.includes(option.value)}
            onChange={() => onChange(toggled(value, option.value))}
          />
        ))}
      </Column>
      {options.length === 0 && <Text variant="small">{empty}</Text>}
      {found.length > shown.length && (
        <Text variant="small">Search to find the other {found.length - shown.length}.</Text>
      )}
    </Field>
  );
}
