import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Figure } from '../../../components/Stat';
import type { Airfield } from '../../../utils/airfields/types';
import { formatCompactGbp } from '../../../utils/format/money';

function PprRuleRow({ airfield: { isPprRequired, pprNotes } }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const rule = t(
    isPprRequired ? 'airfields.visiting.pprRequired' : 'airfields.visiting.pprNotRequired',
  );
  return (
    <ListRow
      icon="clipboard-check-outline"
      tone={isPprRequired ? 'warning' : 'neutral'}
      title={isPprRequired === null ? t('airfields.ppr') : rule}
      caption={pprNotes ?? undefined}
    />
  );
}

function LandingFeeRow({
  airfield: { landingFeeGbp, feeNotes },
}: {
  airfield: Airfield;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="currency-gbp"
      title={t('airfields.visiting.landingFee')}
      caption={feeNotes ?? undefined}
      trailing={
        landingFeeGbp !== null && (
          <Figure
            value={
              Number(landingFeeGbp) === 0
                ? t('airfields.visiting.free')
                : formatCompactGbp(landingFeeGbp)
            }
          />
        )
      }
    />
  );
}

export function VisitingSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { openingHours } = airfield;
  const hasPprRule = airfield.isPprRequired !== null || Boolean(airfield.pprNotes);
  const hasFee = Boolean(airfield.landingFeeGbp ?? airfield.feeNotes);
  if (!hasPprRule && !hasFee && !openingHours) return null;
  return (
    <Section title={t('airfields.visiting.title')}>
      <ListCard>
        {hasPprRule && <PprRuleRow airfield={airfield} />}
        {hasFee && <LandingFeeRow airfield={airfield} />}
        {openingHours ? (
          <ListRow
            icon="clock-outline"
            title={t('airfields.visiting.openingHours')}
            caption={openingHours}
          />
        ) : null}
      </ListCard>
    </Section>
  );
}
