import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSectionProps } from './useFlightForm';
import { ExpandingRows } from '../../components/forms/ExpandingRows';
import { FieldRow } from '../../components/forms/FieldRow';
import { MoneyField } from '../../components/forms/figureFields';
import { Figure } from '../../components/Stat';
import { splitIntoChunks } from '../../utils/collections';
import {
  computeFlightCost,
  COST_LINES,
  describeAircraftCost,
  listCostLines,
} from '../../utils/costs/flightCost';
import { formatAmountInput, formatGbp } from '../../utils/format/money';
import { UNKNOWN_VALUE } from '../../utils/format/text';

export function CostRows({ form }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  const { control, flight } = form;
  const costGbp = computeFlightCost(flight);

  function describeCost(): string {
    if (flight.hourlyRateGbp !== null && flight.aircraftCostGbp === null)
      return t(`flightForm.costNeeds.${flight.rateBasis}`);
    const lineLabels = listCostLines(flight).map(({ name }) => t(`logbook.costLines.${name}`));
    const working = lineLabels.length === 1 ? describeAircraftCost(flight) : null;
    return working ?? (lineLabels.join(', ') || t('flightForm.noCost'));
  }

  return (
    <ExpandingRows
      title={t('flightForm.cost')}
      caption={describeCost()}
      trailing={costGbp !== null && <Figure value={formatGbp(costGbp)} />}
      hasError={['hourlyRateGbp', ...COST_LINES].some((name) => name in form.formState.errors)}
    >
      <MoneyField
        control={control}
        name="hourlyRateGbp"
        label={t('aircraft.hourlyRate')}
        suffix={t(`aircraft.rateUnits.${flight.rateBasis}`)}
      />
      {splitIntoChunks([...COST_LINES], 2).map((names) => (
        <FieldRow key={names.join()}>
          {names.map((name) => (
            <MoneyField
              key={name}
              control={control}
              name={name}
              label={t(`logbook.costLines.${name}`)}
              placeholder={formatAmountInput(flight[name]) || UNKNOWN_VALUE}
            />
          ))}
        </FieldRow>
      ))}
    </ExpandingRows>
  );
}
