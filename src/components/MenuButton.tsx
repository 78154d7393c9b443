import { type ReactNode, useState } from 'react';

import { ListCard } from './Card';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress(): void };

/** The "more" button of a header, and its sheet of actions. */
export function MenuButton({ label, items }: { label: string; items: MenuItem[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListCard>
            {items.map((item) => (
              <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
