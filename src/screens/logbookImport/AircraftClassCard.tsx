import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ExpandingRows } from '../../components/forms/ExpandingRows';
import { SelectRow } from '../../components/forms/SelectRow';
import { ListRow } from '../../components/ListRow';
import { type Aircraft, AIRCRAFT_CLASSES } from '../../utils/logbook/records';
import type { ClassChoices } from '../../utils/logbookImport/importPlan';

const MAX_UNFOLDED_COUNT = 3;

interface AircraftClassCardProps {
  /** The new aircraft whose class the file does not give. */
  fleet: Aircraft[];
  choices: ClassChoices;
  onChange(choices: ClassChoices): void;
}

/** Sets one class for every aircraft of `fleet`. */
function ClassRow({
  fleet,
  choices,
  onChange,
  ...row
}: AircraftClassCardProps & { title: string; caption?: string }): ReactNode {
  const { t } = useTranslation();
  const classes = [...new Set(fleet.map(({ registration }) => choices[registration]))];
  const isMixed = classes.length > 1;
  return (
    <SelectRow
      {...row}
      options={AIRCRAFT_CLASSES.map((value) => ({ value, label: t(`aircraft.classes.${value}`) }))}
      value={isMixed ? null : (classes[0] ?? null)}
      placeholder={t(`logbookImport.classes.${isMixed ? 'mixed' : 'choose'}`)}
      onChange={(aircraftClass) =>
        onChange({
          ...choices,
          ...Object.fromEntries(fleet.map(({ registration }) => [registration, aircraftClass])),
        })
      }
    />
  );
}

export function AircraftClassCard({ fleet, ...props }: AircraftClassCardProps): ReactNode {
  const { t } = useTranslation();
  if (fleet.length === 0) return null;
  const isComplete = fleet.every(({ registration }) => props.choices[registration]);
  const isFolded = fleet.length > MAX_UNFOLDED_COUNT;
  const aircraftRows = fleet.map((aircraft) => (
    <ClassRow
      key={aircraft.registration}
      title={aircraft.registration}
      caption={aircraft.aircraftType}
      fleet={[aircraft]}
      {...props}
    />
  ));
  return (
    <ListCard>
      <ListRow
        icon={isComplete ? 'airplane-check' : 'airplane'}
        tone={isComplete ? 'success' : 'warning'}
        title={t('logbookImport.classes.title')}
        caption={t('logbookImport.classes.message')}
      />
      {isFolded && (
        <ClassRow
          title={t('logbookImport.classes.all', { count: fleet.length })}
          fleet={fleet}
          {...props}
        />
      )}
      {isFolded ? (
        <ExpandingRows title={t('logbookImport.classes.each')} hasError={false}>
          {aircraftRows}
        </ExpandingRows>
      ) : (
        aircraftRows
      )}
    </ListCard>
  );
}
