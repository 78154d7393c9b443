import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { Tone } from '../../components/theme/colors';
import { formatPenceAsWholeGbp } from '../../utils/costs/pence';
import { estimateFlyingPence } from '../../utils/costs/usualRate';
import type { ClassRecency } from '../../utils/recency/recency';
import { describeMissingFlying } from '../../utils/recency/recencyLabels';
import { computeMissingFlying } from '../../utils/recency/requirements';

/** Says what is left to fly, and roughly what that would cost. */
export function MissingFlyingBanner({
  recency: { rule, experience, flights },
  tone,
}: {
  recency: ClassRecency;
  tone: Tone;
}): ReactNode {
  const { t } = useTranslation();
  if (!experience) return null;
  const missing = computeMissingFlying(experience.requirements);
  const estimatePence = estimateFlyingPence(flights, missing);
  const sentences = [
    rule === 'lapl' && t('recency.advice.laplSupervision'),
    estimatePence && t('recency.advice.estimate', { amount: formatPenceAsWholeGbp(estimatePence) }),
  ];
  return (
    <Banner
      tone={tone}
      title={t(rule === 'lapl' ? 'recency.advice.laplMissing' : 'recency.advice.toRevalidate', {
        missing: describeMissingFlying(missing),
      })}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
