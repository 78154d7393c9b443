import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import type { AirfieldFilter } from '../../../utils/airfields/filters';

const CHIPS: { filter: AirfieldFilter; icon?: IconName }[] = [
  { filter: 'favourites', icon: 'star-outline' },
  { filter: 'cafe', icon: 'coffee-outline' },
  { filter: 'fuel', icon: 'gas-station-outline' },
  { filter: 'hardRunway' },
  { filter: 'grassRunway' },
];

export function FilterChips({
  filters,
  onToggle,
}: {
  filters: AirfieldFilter[];
  onToggle(filter: AirfieldFilter): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {CHIPS.map(({ filter, icon }) => (
        <Chip
          key={filter}
          icon={icon}
          label={t(`airfields.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => onToggle(filter)}
        />
      ))}
    </ChipRow>
  );
}
