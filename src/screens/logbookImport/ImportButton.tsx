import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportUndo } from './useImportUndo';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { attemptLocalSave, showToast } from '../../components/toast';
import { type ImportDraft, rememberChoices } from '../../state/logbookImport/importDraft';
import { saveImport } from '../../state/logbookImport/savedImport';
import { useRuntime } from '../../state/runtimeContext';
import { type ImportPlan, isUpToDate } from '../../utils/logbookImport/importPlan';

interface ImportButtonProps {
  plan: ImportPlan;
  draft: ImportDraft;
  isSaving: boolean;
  onSavingChange(isSaving: boolean): void;
}

export function ImportButton({
  plan,
  draft,
  isSaving,
  onSavingChange,
}: ImportButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const undoImport = useImportUndo();
  const [savedFraction, setSavedFraction] = useState(0);
  const count = plan.newFlights.length;

  const returnToLogbook = (): void => navigation.dispatch(StackActions.popToTop());

  async function importFlights(): Promise<void> {
    const savedImport = await saveImport(
      runtime,
      { plan, fileName: draft.fileName },
      setSavedFraction,
    );
    rememberChoices(draft);
    returnToLogbook();
    showToast(t('logbookImport.preview.imported', { count }), {
      action: { label: t('common.undo'), onPress: () => undoImport(savedImport) },
    });
  }

  async function submitPlan(): Promise<void> {
    setSavedFraction(0);
    onSavingChange(true);
    if (!(await attemptLocalSave(importFlights()))) onSavingChange(false);
  }

  if (isUpToDate(plan)) return <Button label={t('common.done')} onPress={returnToLogbook} />;
  return (
    <>
      {isSaving && <ProgressBar fraction={savedFraction} />}
      <Button
        label={
          isSaving
            ? t('logbookImport.preview.saving', { percent: Math.round(savedFraction * 100) })
            : t('logbookImport.preview.import', { count })
        }
        isBusy={isSaving}
        isDisabled={count === 0}
        onPress={submitPlan}
      />
    </>
  );
}
