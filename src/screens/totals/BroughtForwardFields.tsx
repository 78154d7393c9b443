import type { ReactNode } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ExpandingRows } from '../../components/forms/ExpandingRows';
import { FieldRow } from '../../components/forms/FieldRow';
import { DurationField, NumberField } from '../../components/forms/figureFields';
import { Section } from '../../components/Section';
import { sumBy } from '../../utils/collections';
import { formatDuration, parseDuration } from '../../utils/format/durations';
import type { BroughtForward } from '../../utils/logbook/records';
import type { BroughtForwardFormValues } from '../../utils/totals/broughtForwardForm';

type DurationName = Extract<keyof BroughtForward, `${string}Minutes`>;

const LANDING_NAMES = ['dayLandingCount', 'nightLandingCount'] as const;

/** The hours and landings of the brought-forward form. */
export function BroughtForwardFields({
  control,
}: {
  control: Control<BroughtForwardFormValues, unknown, Omit<BroughtForward, 'id'>>;
}): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const capacityTexts = useWatch({ control, name: ['p1Minutes', 'dualMinutes', 'p2Minutes'] });
  const totalMinutes = sumBy(capacityTexts, (text) => parseDuration(text) ?? 0);

  function renderDurations(...names: DurationName[]): ReactNode {
    return (
      <FieldRow>
        {names.map((name) => (
          <DurationField
            key={name}
            control={control}
            name={name}
            label={t(`totals.names.${name}`)}
          />
        ))}
      </FieldRow>
    );
  }

  return (
    <Section
      title={t('totals.broughtForward.hours')}
      detail={t('totals.broughtForward.totalDetail', { time: formatDuration(totalMinutes) })}
    >
      <ListCard>
        {renderDurations('p1Minutes', 'dualMinutes')}
        {renderDurations('nightMinutes', 'instrumentMinutes')}
        <FieldRow>
          {LANDING_NAMES.map((name) => (
            <NumberField
              key={name}
              control={control}
              name={name}
              label={t(`totals.names.${name}`)}
              inputMode="numeric"
              placeholder="0"
            />
          ))}
        </FieldRow>
        <ExpandingRows
          title={t('totals.broughtForward.more')}
          caption={t('totals.broughtForward.moreCaption')}
          hasError={Boolean(errors.p2Minutes ?? errors.instructorMinutes ?? errors.ifrMinutes)}
        >
          {renderDurations('p2Minutes', 'instructorMinutes', 'ifrMinutes')}
        </ExpandingRows>
      </ListCard>
    </Section>
  );
}
