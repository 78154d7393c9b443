import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAirfield } from '../../../state/airfields/guide';
import { getPublicationDetails, isOutdated } from '../../../utils/contributions/proposals';
import type { ReviewItem } from '../../../utils/contributions/types';
import { ContactSection } from '../../airfields/page/ContactSection';
import { NearDuplicates } from '../NearDuplicates';

function Warning(text: { title: string; message: string }): ReactNode {
  return <Banner tone="warning" icon="alert-outline" {...text} />;
}

/** What a moderator should check before approving `item`. */
export function ReviewWarnings({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(item.airfieldId);
  const { proposal } = item;
  if (isOutdated(item)) {
    return (
      <Warning
        title={t('contributions.review.outdated')}
        message={t('contributions.review.outdatedMessage')}
      />
    );
  }
  switch (proposal.kind) {
    case 'correction':
      return (
        airfield?.hasOperator && (
          <Banner icon="information-outline" message={t('contributions.review.hasOperator')} />
        )
      );
    case 'airfield':
      return <NearDuplicates candidate={proposal.details} />;
    case 'publication':
      return (
        <>
          <Warning
            title={t('contributions.publication.checkTitle')}
            message={t('contributions.claim.checkMessage')}
          />
          <NearDuplicates candidate={{ ...getPublicationDetails(item), id: proposal.airfieldId }} />
        </>
      );
    case 'operatorClaim':
      return (
        <>
          <Warning
            title={t(`contributions.claim.${airfield?.hasOperator ? 'hasOperator' : 'checkTitle'}`)}
            message={t('contributions.claim.checkMessage')}
          />
          {airfield && <ContactSection airfield={airfield} />}
        </>
      );
    default:
      return null;
  }
}
