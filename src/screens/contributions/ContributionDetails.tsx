import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeCards } from './ChangeCards';
import { EventView, FactsCard, NewAirfieldView } from './proposalViews';
import { StatusBadge } from './StatusBadge';
import { Divider, ListCard, SummaryCard } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAirfield } from '../../state/airfields/guide';
import { getContributionTitle } from '../../utils/contributions/labels';
import { getPublicationDetails } from '../../utils/contributions/proposals';
import type { Contribution, ReviewItem } from '../../utils/contributions/types';
import { joinDetails } from '../../utils/format/text';
import { formatUkDate } from '../../utils/time/dayLabels';
import { AirfieldRow } from '../airfields/AirfieldRow';

interface ContributionProps {
  contribution: Contribution & Partial<ReviewItem>;
}

function Headline({ contribution }: ContributionProps): ReactNode {
  const { t } = useTranslation();
  const { proposal, status, createdAt, note, contributor } = contribution;
  return (
    <SummaryCard>
      <Column gap={2}>
        <Row justify="space-between">
          <Text variant="caption">
            {joinDetails(t(`contributions.kinds.${proposal.kind}`), formatUkDate(createdAt))}
          </Text>
          {!contributor && <StatusBadge status={status} />}
        </Row>
        <Text variant="subtitle">{getContributionTitle(contribution)}</Text>
        {contributor?.name ? <Text variant="bodyMedium">{contributor.name}</Text> : null}
        {contributor && (
          <Text selectable variant="caption">
            {contributor.email}
          </Text>
        )}
      </Column>
      {note !== '' && <Divider />}
      {note !== '' && <Text selectable>“{note}”</Text>}
    </SummaryCard>
  );
}

function ProposalView({ contribution }: ContributionProps): ReactNode {
  const { t } = useTranslation();
  const { proposal, previousValues, currentValues } = contribution;
  switch (proposal.kind) {
    case 'correction':
      return (
        <ChangeCards
          oldLabel={t(currentValues ? 'contributions.detail.now' : 'contributions.detail.before')}
          oldValues={currentValues ?? previousValues}
          newLabel={t('contributions.detail.suggested')}
          newValues={proposal.changes}
        />
      );
    case 'airfield':
      return <NewAirfieldView details={proposal.details} />;
    case 'publication':
      return <NewAirfieldView details={getPublicationDetails(contribution)} />;
    case 'event':
      return <EventView {...proposal} />;
    case 'aircraftType': {
      const value = t(`aircraft.classes.${proposal.aircraftClass}`);
      return <FactsCard facts={[{ label: t('aircraft.class'), value }]} />;
    }
    case 'operatorClaim': {
      const label = t('contributions.claim.reviewedRole');
      return <FactsCard facts={[{ label, value: proposal.role }]} />;
    }
  }
}

/** `children` go between the headline and the proposal. */
export function ContributionDetails({
  contribution,
  children,
}: ContributionProps & { children: ReactNode }): ReactNode {
  const airfield = useAirfield(contribution.airfieldId);
  return (
    <>
      <Headline contribution={contribution} />
      {children}
      <ProposalView contribution={contribution} />
      {airfield && (
        <ListCard>
          <AirfieldRow airfield={airfield} />
        </ListCard>
      )}
    </>
  );
}
