import type { ReactNode } from 'react';

import { InboundRow } from './InboundRow';
import { ListCard } from '../../components/Card';
import { useAirfield } from '../../state/airfields/guide';
import { useToday } from '../../state/clock';
import type { Schemas } from '../../utils/api/types';
import { getUkDate } from '../../utils/time/ukTime';
import { SharingRow } from '../positions/SharingRow';

/** Renders nothing unless `ppr` is confirmed for today. */
export function PprSharingCard({ ppr }: { ppr: Schemas['Ppr'] }): ReactNode {
  const today = useToday();
  const destination = useAirfield(ppr.airfield.id);
  if (!destination || ppr.status !== 'confirmed' || getUkDate(ppr.eta) !== today) return null;
  return (
    <ListCard>
      {ppr.landedAt === null && (
        <SharingRow target={{ kind: 'ppr', contextId: ppr.id, date: today, destination }} />
      )}
      <InboundRow airfieldId={destination.id} />
    </ListCard>
  );
}
