import { type ReactNode, useState } from 'react';

import { DividedRows } from '../Card';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';

interface ExpandingRowsProps extends Pick<ListRowProps, 'title' | 'caption' | 'trailing'> {
  /** Opens the rows, so that an invalid field is never hidden. */
  hasError: boolean;
  children: ReactNode;
}

/** A row of a ListCard that reveals the rarely needed rows under it. */
export function ExpandingRows({
  hasError,
  trailing,
  children,
  ...row
}: ExpandingRowsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <DividedRows>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <ListRow
          {...row}
          trailing={
            <>
              {trailing}
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
            </>
          }
        />
      </Touchable>
      {isOpen && children}
    </DividedRows>
  );
}
