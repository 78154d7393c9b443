import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { Column } from '../../components/layout';
import { useAirfields } from '../../state/airfields/guide';
import { type AirfieldCandidate, findNearDuplicates } from '../../utils/contributions/duplicates';
import { AirfieldRow } from '../airfields/AirfieldRow';

export function NearDuplicates({ candidate }: { candidate: AirfieldCandidate }): ReactNode {
  const { t } = useTranslation();
  const duplicates = findNearDuplicates(useAirfields(), candidate);
  if (duplicates.length === 0) return null;
  return (
    <Column gap={8}>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('contributions.airfield.duplicateTitle')}
        message={t('contributions.airfield.duplicateMessage')}
      />
      <ListCard>
        {duplicates.map((airfield) => (
          <AirfieldRow key={airfield.id} airfield={airfield} origin={candidate} />
        ))}
      </ListCard>
    </Column>
  );
}
