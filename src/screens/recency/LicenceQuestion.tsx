import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { attemptLocalSave } from '../../components/toast';
import { useLogbook } from '../../state/logbook/records';
import { EMPTY_QUALIFICATION } from '../../utils/recency/qualificationForm';
import { LICENCE_TYPES, type LicenceType } from '../../utils/recency/qualifications';
import { FirstPullGate } from '../logbook/FirstPullGate';

export function LicenceQuestion(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  // One ID for every press, so that a double tap saves one licence.
  const [id] = useState(randomUUID);

  function saveLicence(licenceType: LicenceType): void {
    void attemptLocalSave(
      logbook.saveRecord('qualification', {
        ...EMPTY_QUALIFICATION,
        id,
        kind: 'licence',
        licenceType,
      }),
    );
  }

  return (
    <FirstPullGate>
      <EmptyState
        icon="card-account-details-outline"
        title={t('recency.licenceQuestion')}
        message={t('recency.licenceMessage')}
      />
      <ListCard>
        {LICENCE_TYPES.map((licenceType) => (
          <ListRow
            key={licenceType}
            title={t(`recency.licences.${licenceType}`)}
            caption={t(`recency.licenceCaptions.${licenceType}`)}
            onPress={() => saveLicence(licenceType)}
          />
        ))}
      </ListCard>
    </FirstPullGate>
  );
}
