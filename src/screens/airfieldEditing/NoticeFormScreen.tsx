import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NoticeConflictSheet } from './conflictSheets';
import { NoticeValiditySection } from './NoticeValiditySection';
import { ListCard } from '../../components/Card';
import { DestructiveButton } from '../../components/destructiveActions';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { showToast } from '../../components/toast';
import {
  type NoticeEdit,
  useDeleteNoticeMutation,
  useSaveNoticeMutation,
} from '../../state/airfieldEditing/airfieldEdits';
import { useToday } from '../../state/clock';
import { createNoticeValues, noticeSchema } from '../../utils/airfieldEditing/noticeForm';
import { hasErrorCode } from '../../utils/api/errors';
import type { ScreenProps } from '../navigation/types';

export function NoticeFormScreen({ route }: ScreenProps<'NoticeForm'>): ReactNode {
  const { t } = useTranslation();
  const { airfieldId, notice } = route.params;
  const [id] = useState(() => notice?.id ?? randomUUID());
  const saveNotice = useSaveNoticeMutation(airfieldId);
  const deleteNotice = useDeleteNoticeMutation(airfieldId);
  const form = useForm({
    resolver: zodResolver(noticeSchema),
    defaultValues: createNoticeValues(notice, useToday()),
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  const refusedEdit = hasErrorCode(saveNotice.error, 'edit_conflict') ? saveNotice.variables : null;

  function sendEdit(edit: NoticeEdit): void {
    saveNotice.mutate(edit, {
      onSuccess: () => {
        showToast(t('airfieldEditing.notices.published'));
        leaveForm();
      },
    });
  }

  const publishNotice = form.handleSubmit((values) =>
    sendEdit({ id, ...values, previousValues: notice }),
  );

  return (
    <FormScreen
      title={t(notice ? 'airfieldEditing.notices.edit' : 'airfieldEditing.notices.add')}
      submit={{
        label: t('airfieldEditing.notices.publish'),
        onPress: publishNotice,
        isBusy: saveNotice.isPending,
      }}
      submitCount={form.formState.submitCount}
      error={saveNotice.error}
    >
      <ListCard>
        <TextField
          control={form.control}
          name="text"
          label={t('airfieldEditing.notices.text')}
          placeholder={t('airfieldEditing.notices.textPlaceholder')}
          multiline
          maxLength={500}
        />
      </ListCard>
      <FormProvider {...form}>
        <NoticeValiditySection />
      </FormProvider>
      {notice && (
        <DestructiveButton
          label={t('airfieldEditing.notices.remove')}
          title={t('airfieldEditing.notices.removeTitle')}
          message={t('airfieldEditing.removeMessage')}
          doneMessage={t('airfieldEditing.notices.removed')}
          isBusy={deleteNotice.isPending}
          sendRequest={() => deleteNotice.mutateAsync(id)}
          onDone={leaveForm}
        />
      )}
      {refusedEdit?.previousValues && (
        <NoticeConflictSheet
          airfieldId={airfieldId}
          previousValues={refusedEdit.previousValues}
          onReplace={(previousValues) => sendEdit({ ...refusedEdit, previousValues })}
          onClose={saveNotice.reset}
        />
      )}
    </FormScreen>
  );
}
