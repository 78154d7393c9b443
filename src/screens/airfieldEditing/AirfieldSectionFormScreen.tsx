import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailsConflictSheet } from './conflictSheets';
import { SECTIONS } from './sections';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { showToast } from '../../components/toast';
import { useEditAirfieldMutation } from '../../state/airfieldEditing/airfieldEdits';
import { useAirfield } from '../../state/airfields/guide';
import { useIsOperator } from '../../state/airfields/myAirfields';
import {
  createFormValues,
  SECTION_SCHEMAS,
  type SectionName,
} from '../../utils/airfieldEditing/airfieldForm';
import {
  type AirfieldDetails,
  pickChanges,
  pickPreviousValues,
} from '../../utils/airfieldEditing/details';
import type { Airfield } from '../../utils/airfields/types';
import { hasErrorCode } from '../../utils/api/errors';
import type { ContributionDraft } from '../../utils/contributions/types';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';
import { ContributionForm } from '../contributions/ContributionForm';
import { NoteField, noteSchema } from '../contributions/noteFields';
import type { ScreenProps } from '../navigation/types';

interface SectionFormProps {
  /** The airfield as it was when the form opened. Only the fields that differ from it are sent. */
  original: Airfield;
  section: SectionName;
  children: ReactNode;
}

function OperatorEditForm({ original, section, children }: SectionFormProps): ReactNode {
  const { t } = useTranslation();
  const editAirfield = useEditAirfieldMutation(original.id);
  const form = useForm({
    resolver: zodResolver(SECTION_SCHEMAS[section]),
    defaultValues: createFormValues(original),
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const { previousValues: sentPreviousValues, ...sentChanges } = editAirfield.variables ?? {};

  function sendEdit(changes: AirfieldDetails, previousValues: AirfieldDetails): void {
    editAirfield.mutate(
      { ...changes, previousValues },
      {
        onSuccess: () => {
          showToast(t('airfieldEditing.saved'));
          leaveForm();
        },
      },
    );
  }

  const publishChanges = form.handleSubmit((details) => {
    // Unchanged frequencies are sent too, which confirms them.
    const changes = section === 'radio' ? details : pickChanges(original, details);
    sendEdit(changes, pickPreviousValues(original, changes));
  });

  return (
    <FormScreen
      title={t(`airfieldEditing.sections.${section}.title`)}
      submit={{
        label: t('airfieldEditing.save'),
        onPress: publishChanges,
        isBusy: editAirfield.isPending,
      }}
      submitCount={form.formState.submitCount}
      error={editAirfield.error}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {section === 'radio' && (
        <Banner icon="information-outline" message={t('airfieldEditing.radio.confirmHint')} />
      )}
      {hasErrorCode(editAirfield.error, 'edit_conflict') && sentPreviousValues && (
        <DetailsConflictSheet
          airfieldId={original.id}
          changes={sentChanges}
          previousValues={sentPreviousValues}
          onReplace={(currentValues) => sendEdit(sentChanges, currentValues)}
          onClose={editAirfield.reset}
        />
      )}
    </FormScreen>
  );
}

function CorrectionForm({ original, section, children }: SectionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(SECTION_SCHEMAS[section].and(noteSchema)),
    defaultValues: { ...createFormValues(original), note: '' },
  });

  function createDraft({
    note,
    ...details
  }: AirfieldDetails & { note: string }): ContributionDraft | null {
    const changes = pickChanges(original, details);
    if (Object.keys(changes).length === 0) {
      showToast(t('contributions.correction.unchanged'), { isError: true });
      return null;
    }
    return {
      note,
      proposal: { kind: 'correction', airfieldId: original.id, changes },
      previousValues: pickPreviousValues(original, changes),
    };
  }

  return (
    <ContributionForm
      title={t(`airfieldEditing.sections.${section}.title`)}
      form={form}
      createDraft={createDraft}
    >
      {children}
      <NoteField />
    </ContributionForm>
  );
}

export function AirfieldSectionFormScreen({
  route,
}: ScreenProps<'AirfieldSectionForm'>): ReactNode {
  const { airfieldId, section } = route.params;
  const [original] = useState(useAirfield(airfieldId));
  const Form = useIsOperator(airfieldId) ? OperatorEditForm : CorrectionForm;
  const { Fields } = SECTIONS[section];
  if (!original) return <UnavailableAirfieldScreen />;
  return (
    <Form original={original} section={section}>
      <Fields />
    </Form>
  );
}
