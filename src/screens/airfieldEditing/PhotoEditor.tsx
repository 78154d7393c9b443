import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldPhoto } from './AirfieldPhoto';
import { Button } from '../../components/Button';
import { runDestructiveAction } from '../../components/destructiveActions';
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

  async function uploadPhoto(): Promise<void> {
    const photo = await files.pickImage();
    if (!photo) return;
    await replacePhoto(photo);
    showToast(t('airfieldEditing.photo.saved'));
  }

  function removePhoto(): Promise<void> {
    return runDestructiveAction({
      label: t('airfieldEditing.photo.removeConfirm'),
      title: t('airfieldEditing.photo.removeTitle'),
      message: t('airfieldEditing.removeMessage'),
      doneMessage: t('airfieldEditing.photo.removed'),
      sendRequest: () => replacePhoto(null),
    });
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
          onPress={() => uploadPhoto().catch(showErrorToast)}
        />
        {hasPhoto && (
          <Button
            flex={1}
            variant="surface"
            icon="trash-can-outline"
            label={t('airfieldEditing.photo.remove')}
            isDisabled={isPending}
            onPress={removePhoto}
          />
        )}
      </Row>
    </Column>
  );
}
