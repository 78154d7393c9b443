import { type ReactNode, useState } from 'react';

import { ListRow, type ListRowProps } from '../ListRow';
import { type Option, OptionSheet } from '../OptionSheet';

interface SelectRowProps<Value> extends Pick<ListRowProps, 'title' | 'caption' | 'icon'> {
  options: Option<Value>[];
  value: Value | null;
  /** Shown while no option matches `value`. */
  placeholder?: string;
  onChange(value: Value): void;
}

/** A row that shows the selected option and opens the rest in a sheet. */
export function SelectRow<Value>({
  options,
  value,
  placeholder,
  onChange,
  ...row
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <ListRow {...row} value={selected?.label ?? placeholder} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={row.title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
