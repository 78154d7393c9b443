import type { ReactNode } from 'react';

import type { PlanItem } from './planItem';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { joinDetails } from '../../utils/format/text';

/** A narrow phone has no room for the badge, so its label joins the caption. */
export function PlanRow({
  item: { icon, title, caption, badge, onPress },
}: {
  item: PlanItem;
}): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const row = { icon, title, caption, onPress };
  if (!badge) return <ListRow {...row} />;
  return isNarrow ? (
    <ListRow
      {...row}
      hasChevron={false}
      tone={badge.tone}
      caption={joinDetails(caption, badge.label)}
    />
  ) : (
    <ListRow {...row} hasChevron={false} trailing={<Badge {...badge} />} />
  );
}
