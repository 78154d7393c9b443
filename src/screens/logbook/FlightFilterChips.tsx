import { type ReactNode, useMemo } from 'react';

import { ChipRow } from '../../components/Chip';
import type { Option } from '../../components/OptionSheet';
import { SelectChip } from '../../components/SelectChip';
import { useToday } from '../../state/clock';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { t } from '../../utils/i18n';
import { type FlightFilter, listAirfieldNames } from '../../utils/logbook/flightFilter';
import { CAPACITIES, type Flight } from '../../utils/logbook/records';
import {
  type DateRange,
  getLastDaysRange,
  getLastMonthsRange,
  getYearRange,
} from '../../utils/time/dateRanges';

function listPeriodOptions(flights: Flight[], today: string): Option<DateRange>[] {
  const years = new Set(flights.map((flight) => flight.date.slice(0, 4)));
  return [
    ...[28, 90].map((count) => ({
      label: t('logbook.search.lastDays', { count }),
      value: getLastDaysRange(today, count),
    })),
    { label: t('logbook.search.lastYear'), value: getLastMonthsRange(today, 12) },
    ...[...years].map((year) => ({ label: year, value: getYearRange(year) })),
  ];
}

function listTextOptions(texts: string[]): Option<string>[] {
  return [...new Set(texts)]
    .filter(Boolean)
    .sort()
    .map((text) => ({ value: text, label: text }));
}

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterChip<Value>({ title, options, value, onChange }: FilterChipProps<Value>): ReactNode {
  return (
    <SelectChip
      title={title}
      label={options.find((option) => option.value === value)?.label ?? title}
      isSelected={value !== undefined}
      options={[{ value: undefined, label: t('logbook.search.any') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}

interface FlightFilterChipsProps {
  flights: Flight[];
  filter: FlightFilter;
  onChange(filter: FlightFilter): void;
}

export function FlightFilterChips({
  flights,
  filter,
  onChange,
}: FlightFilterChipsProps): ReactNode {
  const today = useToday();
  const findAirfield = useAirfieldFinder();
  const options = useMemo(
    () => ({
      periods: listPeriodOptions(flights, today),
      registrations: listTextOptions(flights.map((flight) => flight.registration)),
      airfields: listTextOptions(
        flights.flatMap((flight) => listAirfieldNames(flight, findAirfield)),
      ),
    }),
    [flights, today, findAirfield],
  );
  return (
    <ChipRow>
      <FilterChip
        title={t('logbook.search.period')}
        options={options.periods}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      <FilterChip
        title={t('logbook.search.aircraft')}
        options={options.registrations}
        value={filter.registration}
        onChange={(registration) => onChange({ ...filter, registration })}
      />
      <FilterChip
        title={t('logbook.search.capacity')}
        options={CAPACITIES.map((value) => ({ value, label: t(`logbook.capacities.${value}`) }))}
        value={filter.capacity}
        onChange={(capacity) => onChange({ ...filter, capacity })}
      />
      <FilterChip
        title={t('logbook.search.airfield')}
        options={options.airfields}
        value={filter.airfieldName}
        onChange={(airfieldName) => onChange({ ...filter, airfieldName })}
      />
    </ChipRow>
  );
}
