import { type ReactNode, useState } from 'react';

import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionSheet';

interface SelectChipProps<Value> {
  /** The sheet's title. */
  title: string;
  /** The chip's text. */
  label: string;
  isSelected?: boolean;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A chip that opens its options in a sheet. */
export function SelectChip<Value>({
  label,
  isSelected,
  onChange,
  ...sheet
}: SelectChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        isSelected={isSelected}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheet} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
