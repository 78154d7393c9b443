import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldRow';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { attemptLocalSave, showToast } from '../../components/toast';
import { useLogbook } from '../../state/logbook/records';
import {
  getSeparateFlight,
  type StoredRecord,
  type SyncState,
  type VersionChoice,
} from '../../state/logbook/storedRecords';
import { listRecordDifferences } from '../../utils/logbook/recordDifferences';

interface ConflictChoiceProps {
  stored: StoredRecord;
  conflict: Extract<SyncState, { status: 'conflict' }>;
}

export function ConflictChoice({ stored, conflict }: ConflictChoiceProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const differences = listRecordDifferences(stored.record, conflict.serverChange.record);

  async function keepVersion(choice: VersionChoice): Promise<void> {
    if (await attemptLocalSave(logbook.resolveConflict(stored.id, choice)))
      showToast(t(choice === 'both' ? 'sync.bothKept' : 'sync.resolved'));
  }

  return (
    <>
      <Text color="textSecondary">
        {t(conflict.duplicateId ? 'sync.duplicate' : 'sync.conflict')}
      </Text>
      <FieldRow>
        <Text variant="sectionLabel">{t('sync.thisPhone')}</Text>
        <Text variant="sectionLabel">{t('sync.otherPhone')}</Text>
      </FieldRow>
      {differences.map(({ label, firstText, secondText }) => (
        <Fragment key={label}>
          <Divider />
          <Column>
            <Text variant="caption">{label}</Text>
            <FieldRow>
              <Text variant="bodyMedium">{firstText}</Text>
              <Text variant="bodyMedium">{secondText}</Text>
            </FieldRow>
          </Column>
        </Fragment>
      ))}
      <Row gap={12} align="stretch">
        <Button
          flex={1}
          variant="secondary"
          label={t('sync.keepLocal')}
          onPress={() => keepVersion('local')}
        />
        <Button
          flex={1}
          variant="secondary"
          label={t('sync.keepServer')}
          onPress={() => keepVersion('server')}
        />
      </Row>
      {getSeparateFlight(stored) && (
        <Button
          variant="secondary"
          label={t('sync.keepBoth')}
          onPress={() => keepVersion('both')}
        />
      )}
    </>
  );
}
