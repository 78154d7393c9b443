import type { ReactNode } from 'react';

import { ListCard } from './Card';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single choice. It closes when an option is selected. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          >
            <ListRow
              title={option.label}
              caption={option.caption}
              icon={option.icon}
              trailing={option.value === value && <Icon name="check" color="link" />}
            />
          </Touchable>
        ))}
      </ListCard>
    </Sheet>
  );
}
