import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LastImportCard } from './LastImportCard';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { setImportDraft, usePickLogbookFileMutation } from '../../state/logbookImport/importDraft';
import { describeRefusal, type Refusal } from '../../utils/logbookImport/refusals';
import type { ScreenProps } from '../navigation/types';

const READ_FAILURE: Refusal = { refusalReason: 'unreadable' };

export function LogbookImportScreen({ navigation }: ScreenProps<'LogbookImport'>): ReactNode {
  const { t } = useTranslation();
  const { mutate, data, isError, isPending } = usePickLogbookFileMutation();
  const outcome = isError ? READ_FAILURE : data;
  const refusal = outcome && 'refusalReason' in outcome ? outcome : null;

  useEffect(() => () => setImportDraft(null), []);

  function chooseFile(): void {
    mutate(undefined, {
      onSuccess: (result) => {
        if (!result || 'refusalReason' in result) return;
        setImportDraft(result);
        navigation.navigate('ImportPreview');
      },
    });
  }

  return (
    <Screen
      title={t('logbookImport.title')}
      footer={
        <Button
          icon="folder-open-outline"
          label={t(`logbookImport.start.${refusal ? 'chooseAnother' : 'chooseFile'}`)}
          isBusy={isPending}
          onPress={chooseFile}
        />
      }
    >
      <Column style={styles.introduction}>
        {refusal ? (
          <EmptyState icon="file-alert-outline" {...describeRefusal(refusal)} />
        ) : (
          <EmptyState
            icon="file-import-outline"
            title={t('logbookImport.start.title')}
            message={t('logbookImport.start.message')}
          />
        )}
      </Column>
      <LastImportCard />
      <Section title={t('logbookImport.start.sources')}>
        <ListCard>
          <ListRow
            icon="cellphone-arrow-down"
            title={t('logbookImport.start.apps')}
            caption={t('logbookImport.start.appsCaption')}
          />
          <ListRow
            icon="table-large"
            title={t('logbookImport.start.spreadsheet')}
            caption={t('logbookImport.start.spreadsheetCaption')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', paddingBottom: 16 },
});
