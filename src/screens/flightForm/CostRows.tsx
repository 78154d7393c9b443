import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LandingFeeChip, useSuggestedLandingFee } from './LandingFeeChip';
import type { FlightSectionProps } from './useFlightForm';
import { ExpandingRows } from '../../components/forms/ExpandingRows';
import { FieldRow } from '../../components/forms/FieldRow';
import { MoneyField } from '../../components/forms/figureFields';
import { Figure } from '../../components/Stat';
import { splitIntoChunks } from '../../utils/collections';
import {
  computeFlightCost,
  COST_LINES,
  type CostLineName,
  describeAircraftCost,
  listCostLines,
} from '../../utils/costs/flightCost';
import { formatAmountInput, formatGbp } from '../../utils/format/money';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import type { Flight } from '../../utils/logbook/records';

const SYNDICATE_LINES: CostLineName[] = ['aircraftCostGbp', 'fuelCostGbp'];

interface CostRowsProps extends FlightSectionProps {
  /** The form's flight with its share of any syndicate charge. */
  flight: Flight;
  /** The syndicate then sets the rate and SYNDICATE_LINES. */
  isSyndicateFlight: boolean;
}

export function CostRows({ form, flight, isSyndicateFlight }: CostRowsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = form.formState;
  const lineNames = COST_LINES.filter(
    (name) => !isSyndicateFlight || !SYNDICATE_LINES.includes(name) || name in errors,
  );
  const costGbp = computeFlightCost(flight);
  const suggestedFeeGbp = useSuggestedLandingFee(flight);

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
      hasError={['hourlyRateGbp', ...COST_LINES].some((name) => name in errors)}
    >
      {suggestedFeeGbp !== null && <LandingFeeChip form={form} feeGbp={suggestedFeeGbp} />}
      {(!isSyndicateFlight || 'hourlyRateGbp' in errors) && (
        <MoneyField
          control={control}
          name="hourlyRateGbp"
          label={t('aircraft.hourlyRate')}
          suffix={t(`aircraft.rateUnits.${flight.rateBasis}`)}
        />
      )}
      {splitIntoChunks(lineNames, 2).map((names) => (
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
