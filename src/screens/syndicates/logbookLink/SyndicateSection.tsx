import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyndicateLink } from './useSyndicateLink';
import { ListCard } from '../../../components/Card';
import { SelectRow } from '../../../components/forms/SelectRow';
import { Section } from '../../../components/Section';
import { useCharge } from '../../../state/syndicates/charges';
import { NEW_CHARGE, NO_CHARGE } from '../../../utils/syndicates/logbookLinks';
import { formatMeterRange } from '../../../utils/syndicates/meter';
import { LinkedChargeRow } from '../flights/chargeRows';
import { ReadingsRows } from '../flights/ReadingsRows';

/** The logbook form's section for a shared aircraft. Renders nothing for any other. */
export function SyndicateSection({ link }: { link: SyndicateLink }): ReactNode {
  const { t } = useTranslation();
  const { syndicate, charge, target, form } = link;
  const isNew = useCharge(link.newChargeId) === undefined;
  if (!syndicate) {
    return (
      charge && (
        <ListCard>
          <LinkedChargeRow charge={charge} />
        </ListCard>
      )
    );
  }

  const options = [
    {
      value: NEW_CHARGE,
      label: t('syndicates.link.newCharge'),
      caption: t('syndicates.link.newChargeCaption'),
    },
    ...link.dayCharges.map((dayCharge) => ({
      value: dayCharge.id,
      label: t('syndicates.link.existingCharge', { range: formatMeterRange(dayCharge) }),
      caption: t('syndicates.link.existingChargeCaption'),
    })),
    {
      value: NO_CHARGE,
      label: t('syndicates.link.noCharge'),
      caption: t('syndicates.link.noChargeCaption'),
    },
  ];
  return (
    <Section title={syndicate.name}>
      <ListCard>
        <SelectRow
          title={t('syndicates.link.title')}
          options={options}
          value={target}
          onChange={link.selectTarget}
        />
        {target === NEW_CHARGE && (
          <ReadingsRows form={form} syndicate={syndicate} estimate={charge} isNew={isNew} />
        )}
      </ListCard>
    </Section>
  );
}
