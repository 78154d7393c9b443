import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButtons } from './DecisionButtons';
import { ActionTile } from '../../components/ActionTile';
import { CallTile } from '../../components/airfields/CallTile';
import { Row } from '../../components/layout';
import { openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useToday } from '../../state/clock';
import { useOperatorPprQuery } from '../../state/traffic/inbox';
import { getMailtoUrl } from '../../utils/ppr/contactMessage';
import { canDecide } from '../../utils/ppr/pprStates';
import type { Ppr } from '../../utils/ppr/types';
import type { ScreenProps } from '../navigation/types';
import { MovementFacts } from '../ppr/MovementFacts';
import { PprCard } from '../ppr/PprCard';

function PilotContactTiles({ ppr: { phone, email } }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  if (!phone && !email) return null;
  return (
    <Row>
      <CallTile phone={phone} />
      {email !== '' && (
        <ActionTile
          icon="email-outline"
          label={t('traffic.request.email')}
          onPress={() => openLink(getMailtoUrl(email))}
        />
      )}
    </Row>
  );
}

export function OperatorPprScreen({ route }: ScreenProps<'OperatorPpr'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useOperatorPprQuery(route.params.pprId);
  return (
    <Screen
      title={t('traffic.request.title')}
      footer={query.data && canDecide(query.data, today) && <DecisionButtons ppr={query.data} />}
    >
      <QueryContent query={query}>
        {(ppr) => (
          <>
            <PprCard ppr={ppr} />
            <PilotContactTiles ppr={ppr} />
            <MovementFacts title={t('traffic.request.details')} movement={ppr}>
              <ListRow
                title={t('traffic.request.source')}
                value={t(`traffic.sources.${ppr.source}`)}
              />
            </MovementFacts>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
