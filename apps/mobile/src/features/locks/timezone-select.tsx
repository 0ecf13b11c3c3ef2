import zoneNames from '@vvo/tzdb/time-zones-names.json';
import type { ReactElement } from 'react';
import { cityOf } from '../../lib/words';
import { Select, type ChoiceProps } from '../../ui';

/** Hermes cannot list the zones that it knows, so the names come from a package. */
export function TimezoneSelect(
  props: Partial<ChoiceProps<string>> & Pick<ChoiceProps<string>, 'value' | 'onChange'>,
): ReactElement {
  const names = new Set([props.value ?? 'UTC', 'UTC', ...zoneNames]);
  const options = Array.from(names, (name) => ({
    value: name,
    label: cityOf(name),
    detail: name.includes('/') ? name.split('/')[0] : undefined,
  }));
  return <Select label="Time zone" options={options} {...props} />;
}
