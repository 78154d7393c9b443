import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptainField, isOwnCaptain, TrainingMarkRow } from './crewFields';
import type { FlightSectionProps } from './useFlightForm';
import { ListCard } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldRow';
import { MoneyField } from '../../components/forms/figureFields';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRecords } from '../../state/logbook/records';
import { formatAmountInput } from '../../utils/format/money';
import { getCapacityDefaults } from '../../utils/logbook/flightDrafts';
import type { Capacity } from '../../utils/logbook/records';

const OTHER_CAPACITIES = ['p1s', 'p2', 'instructor', 'passenger'] as const;

export function RoleSection({ form }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  const flights = useRecords('flight');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { capacity, captain } = form.values;
  const segment = capacity === 'p1' || capacity === 'put' ? capacity : 'more';

  function selectCapacity(selected: Capacity): void {
    if (selected === capacity) return;
    const defaults = getCapacityDefaults(selected, flights);
    const keepsCaptain = captain !== '' && !isOwnCaptain(capacity) && !isOwnCaptain(selected);
    form.updateValues({
      capacity: selected,
      captain: keepsCaptain ? captain : defaults.captain,
      instructionRateGbp: formatAmountInput(defaults.instructionRateGbp),
    });
  }

  return (
    <Section title={t('flightForm.role')}>
      <SegmentedControl<typeof segment>
        options={[
          { value: 'p1', label: t('logbook.capacities.p1') },
          { value: 'put', label: t('logbook.capacities.put') },
          {
            value: 'more',
            label: t(
              segment === 'more' ? `logbook.capacities.${capacity}` : 'flightForm.moreRoles',
            ),
          },
        ]}
        value={segment}
        onChange={(value) => (value === 'more' ? setIsSheetOpen(true) : selectCapacity(value))}
      />
      {capacity !== 'p1' && (
        <ListCard>
          <FieldRow>
            <CaptainField form={form} />
            {capacity === 'put' && (
              <MoneyField
                control={form.control}
                name="instructionRateGbp"
                label={t('flightForm.instructionRate')}
              />
            )}
          </FieldRow>
          {capacity === 'put' && <TrainingMarkRow form={form} />}
        </ListCard>
      )}
      {isSheetOpen && (
        <OptionSheet<Capacity>
          title={t('flightForm.role')}
          options={OTHER_CAPACITIES.map((value) => ({
            value,
            label: t(`logbook.capacities.${value}`),
            caption: t(`flightForm.roleCaptions.${value}`),
          }))}
          value={capacity}
          onSelect={selectCapacity}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
