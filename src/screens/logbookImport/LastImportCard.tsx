import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportUndo } from './useImportUndo';
import { ListCard } from '../../components/Card';
import { requestConfirmation } from '../../components/confirmation';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useLastImport } from '../../state/logbookImport/savedImport';
import { joinDetails } from '../../utils/format/text';
import { formatDate } from '../../utils/time/plainDates';
import { getUkDate } from '../../utils/time/ukTime';

export function LastImportCard(): ReactNode {
  const { t } = useTranslation();
  const lastImport = useLastImport();
  const undoImport = useImportUndo();
  if (!lastImport) return null;
  const { fileName, flightCount, importedAtMs } = lastImport;

  const confirmUndo = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('logbookImport.lastImport.confirmTitle', { count: flightCount }),
      message: t('logbookImport.lastImport.confirmMessage'),
      confirmLabel: t('logbookImport.lastImport.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await undoImport(lastImport);
  };

  return (
    <Section title={t('logbookImport.lastImport.title')}>
      <ListCard>
        <ListRow
          icon="check"
          tone="success"
          title={t('logbookImport.preview.imported', { count: flightCount })}
          caption={joinDetails(formatDate(getUkDate(importedAtMs)), fileName)}
          trailing={
            <LinkButton
              label={t('common.undo')}
              accessibilityLabel={t('logbookImport.lastImport.undo')}
              onPress={confirmUndo}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
