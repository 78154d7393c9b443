import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AircraftClassCard } from './AircraftClassCard';
import { ChoicesCard, QuestionCards } from './choiceCards';
import { ImportButton } from './ImportButton';
import { ImportSummaryCard } from './ImportSummaryCard';
import { FlightLists, IssueLists } from './rowLists';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { type ImportDraft, useImportDraft } from '../../state/logbookImport/importDraft';
import { findMissingGroup } from '../../utils/logbookImport/fieldGroups';
import {
  applyClassChoices,
  type ClassChoices,
  type ImportPlan,
  isUpToDate,
  planImport,
} from '../../utils/logbookImport/importPlan';
import { parseFlights } from '../../utils/logbookImport/parseFlights';

function ImportPreview({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const flights = useRecords('flight');
  const fleet = useRecords('aircraft');
  const [classChoices, setClassChoices] = useState<ClassChoices>({});
  // Once saved, the file's flights are duplicates. The screen keeps showing what was submitted.
  const [submittedPlan, setSubmittedPlan] = useState<ImportPlan | null>(null);

  const parsedLogbook = useMemo(
    () => parseFlights(draft.file, { ...draft.suggestion.choices, ...draft.answers }, today),
    [draft, today],
  );
  const plan = useMemo(
    () => submittedPlan ?? planImport(parsedLogbook.flights, { flights, fleet }),
    [submittedPlan, parsedLogbook, flights, fleet],
  );
  const classifiedPlan = useMemo(() => applyClassChoices(plan, classChoices), [plan, classChoices]);

  return (
    <Screen
      title={t('logbookImport.preview.title')}
      footer={
        <ImportButton
          plan={classifiedPlan}
          draft={draft}
          isSaving={submittedPlan !== null}
          onSavingChange={(isSaving) => setSubmittedPlan(isSaving ? plan : null)}
        />
      }
    >
      <ImportSummaryCard draft={draft} plan={classifiedPlan} />
      {isUpToDate(plan) && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          title={t('logbookImport.preview.upToDateTitle')}
          message={t('logbookImport.preview.upToDateMessage')}
        />
      )}
      <QuestionCards draft={draft} />
      <AircraftClassCard
        fleet={plan.newAircraft.filter((aircraft) => aircraft.aircraftClass === null)}
        choices={classChoices}
        onChange={setClassChoices}
      />
      <IssueLists logbook={parsedLogbook} plan={plan} />
      <FlightLists plan={plan} />
      <ChoicesCard draft={draft} />
    </Screen>
  );
}

export function ImportPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useImportDraft();
  if (!draft) return null;
  const missingGroup = findMissingGroup(draft.suggestion.choices.fields);
  if (!missingGroup) return <ImportPreview draft={draft} />;
  return (
    <Screen title={t('logbookImport.preview.title')}>
      <EmptyState
        icon="table-question"
        title={t('logbookImport.columns.missingTitle')}
        message={t(`logbookImport.columns.missing.${missingGroup}`)}
        action={{
          label: t('logbookImport.columns.title'),
          onPress: () => navigation.navigate('ImportColumns'),
        }}
      />
    </Screen>
  );
}
