import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldRow';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { attemptLocalSave, showToast } from '../../components/toast';
import { useLogbook } from '../../state/logbook/records';
import { listRecordDifferences } from '../../utils/logbook/recordDifferences';
import type { LogbookRecord } from '../../utils/logbook/records';

interface ConflictChoiceProps {
  recordId: string;
  localRecord: LogbookRecord | null;
  serverRecord: LogbookRecord | null;
}

export function ConflictChoice({
  recordId,
  localRecord,
  serverRecord,
}: ConflictChoiceProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();

  async function keepVersion(choice: 'local' | 'server'): Promise<void> {
    if (await attemptLocalSave(logbook.resolveConflict(recordId, choice)))
      showToast(t('sync.resolved'));
  }

  return (
    <>
      <Text color="textSecondary">{t('sync.conflict')}</Text>
      <FieldRow>
        <Text variant="sectionLabel">{t('sync.thisPhone')}</Text>
        <Text variant="sectionLabel">{t('sync.otherPhone')}</Text>
      </FieldRow>
      {listRecordDifferences(localRecord, serverRecord).map(({ label, firstText, secondText }) => (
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
    </>
  );
}
