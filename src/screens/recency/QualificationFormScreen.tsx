import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DocumentFields, LicenceFields } from './qualificationFields';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRecordEditor } from '../../state/logbook/recordEditor';
import { useReminderPermissionRequest } from '../../state/recency/expiryReminders';
import { useLicence } from '../../state/recency/recency';
import {
  createQualificationSchema,
  DOCUMENT_KINDS,
  EMPTY_QUALIFICATION,
} from '../../utils/recency/qualificationForm';
import { getQualificationName } from '../../utils/recency/qualifications';
import { useRecordFormActions } from '../logbook/useRecordFormActions';
import type { ScreenProps } from '../navigation/types';

export function QualificationFormScreen({ route }: ScreenProps<'QualificationForm'>): ReactNode {
  const { t } = useTranslation();
  const { qualificationId, draft } = route.params ?? {};
  const editor = useRecordEditor('qualification', qualificationId);
  const { existing } = editor;
  const licenceType = useLicence()?.licenceType ?? null;
  const requestPermission = useReminderPermissionRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createQualificationSchema(licenceType)),
    defaultValues: existing ?? { ...EMPTY_QUALIFICATION, aircraftClass: 'sep', ...draft },
  });
  const { saveAndLeave, deleteAndLeave } = useRecordFormActions(editor, formState.isDirty);
  const kindField = useController({ control, name: 'kind' }).field;
  const isLicence = kindField.value === 'licence';

  const submitQualification = handleSubmit(async (values) => {
    const qualification = { ...values, id: existing?.id ?? randomUUID() };
    const name = isLicence ? t('recency.kinds.licence') : getQualificationName(qualification);
    const isSaved = await saveAndLeave(qualification, t('recency.form.saved', { name }));
    if (isSaved && values.isReminderEnabled && values.expiryDate !== null)
      await requestPermission();
  });

  return (
    <FormScreen
      title={qualificationId ? t(`recency.kinds.${kindField.value}`) : t('recency.form.addTitle')}
      submit={{
        label: t('common.save'),
        onPress: submitQualification,
        isBusy: formState.isSubmitting,
      }}
      submitCount={formState.submitCount}
    >
      {!qualificationId && (
        <SegmentedControl
          options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`recency.kinds.${value}`) }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      {isLicence ? (
        <LicenceFields control={control} />
      ) : (
        <DocumentFields control={control} licenceType={licenceType} />
      )}
      {existing && !isLicence && (
        <Button
          variant="destructive"
          label={t('common.delete')}
          onPress={() =>
            deleteAndLeave(
              existing,
              t('recency.form.deleted', { name: getQualificationName(existing) }),
            )
          }
        />
      )}
    </FormScreen>
  );
}
