import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAirfield } from '../../../state/airfields/guide';
import type { ReviewItem } from '../../../utils/contributions/types';
import { ContactSection } from '../../airfields/page/ContactSection';
import { NearDuplicates } from '../NearDuplicates';

/** What a moderator should check before approving `item`. */
export function ReviewWarnings({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(item.airfieldId);
  const { proposal } = item;
  if (proposal.kind === 'airfield') return <NearDuplicates candidate={proposal.details} />;
  if (proposal.kind === 'correction' && airfield?.hasOperator) {
    return <Banner icon="information-outline" message={t('contributions.review.hasOperator')} />;
  }
  if (proposal.kind !== 'operatorClaim') return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t(`contributions.claim.${airfield?.hasOperator ? 'hasOperator' : 'checkTitle'}`)}
        message={t('contributions.claim.checkMessage')}
      />
      {airfield && <ContactSection airfield={airfield} />}
    </>
  );
}
