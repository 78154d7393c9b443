import { Children, type ReactNode } from 'react';

import { Column, Row } from '../layout';

/** Fields of equal width on one row of a ListCard. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap={12} align="flex-start">
      {Children.map(children, (field) => field && <Column flex={1}>{field}</Column>)}
    </Row>
  );
}
