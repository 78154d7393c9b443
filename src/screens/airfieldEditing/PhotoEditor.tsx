import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldPhoto } from './AirfieldPhoto';
import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/confirmation';
import { Column, Row } from '../../components/layout';
import { showErrorToast, showToast } from '../../components/toast';
import { usePhotoUrl, useReplacePhotoMutation } from '../../state/airfieldEditing/photos';
import { useRuntime } from '../../state/runtimeContext';
import type { Airfield } from '../../utils/airfields/types';

export function PhotoEditor({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const hasPhoto = usePhotoUrl(airfield.id) !== null;
  const { mutateAsync: replacePhoto, isPending } = useReplacePhotoMutation(airfield.id);

  async function choosePhoto(): Promise<void> {
    const photo = await files.pickImage();
    if (!photo) return;
    await replacePhoto(photo);
    showToast(t('airfieldEditing.photo.saved'));
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('airfieldEditing.photo.removeTitle'),
      message: t('airfieldEditing.removeMessage'),
      confirmLabel: t('airfieldEditing.photo.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await replacePhoto(null);
    showToast(t('airfieldEditing.photo.removed'));
  }

  return (
    <Column gap={8}>
      <AirfieldPhoto airfield={airfield} />
      <Row>
        <Button
          flex={1}
          variant="surface"
          icon="camera-outline"
          label={t(hasPhoto ? 'airfieldEditing.photo.change' : 'airfieldEditing.photo.add')}
          isBusy={isPending}
          onPress={() => choosePhoto().catch(showErrorToast)}
        />
        {hasPhoto && (
          <Button
            flex={1}
            variant="surface"
            icon="trash-can-outline"
            label={t('airfieldEditing.photo.remove')}
            isDisabled={isPending}
            onPress={() => removePhoto().catch(showErrorToast)}
          />
        )}
      </Row>
    </Column>
  );
}
