import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { requestConfirmation } from '../../components/confirmation';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showErrorToast, showToast } from '../../components/toast';
import { useEditAirfieldMutation } from '../../state/airfieldEditing/airfieldEdits';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';

export function OperatorSettings({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending, variables } = useEditAirfieldMutation(airfield.id);
  const settings = isPending ? { ...airfield, ...variables } : airfield;
  const mutationOptions = {
    onSuccess: () => showToast(t('airfieldEditing.saved')),
    onError: showErrorToast,
  };

  async function changePrivacy(isPrivate: boolean): Promise<void> {
    const key = `airfieldEditing.settings.${isPrivate ? 'makePrivate' : 'makePublic'}` as const;
    const isConfirmed = await requestConfirmation({
      title: t(`${key}.title`, { name: getShortName(airfield) }),
      message: t(`${key}.message`),
      confirmLabel: t(`${key}.confirm`),
    });
    if (isConfirmed) mutate({ isPrivate }, mutationOptions);
  }

  return (
    <Section title={t('airfieldEditing.settings.title')}>
      <ListCard>
        <SwitchRow
          icon="check-all"
          title={t('airfieldEditing.settings.autoAccept')}
          caption={t('airfieldEditing.settings.autoAcceptCaption')}
          value={settings.autoAcceptsPpr}
          isDisabled={isPending}
          onChange={(autoAcceptsPpr) => mutate({ autoAcceptsPpr }, mutationOptions)}
        />
        <SwitchRow
          icon="lock-outline"
          title={t('airfieldEditing.settings.private')}
          caption={t('airfieldEditing.settings.privateCaption')}
          value={settings.isPrivate}
          isDisabled={isPending}
          onChange={changePrivacy}
        />
        <ListRow
          icon="windsock"
          title={t('weather.station.title')}
          caption={t('airfieldEditing.settings.stationCaption')}
          onPress={() => navigation.navigate('WeatherStation', { airfieldId: airfield.id })}
        />
      </ListCard>
    </Section>
  );
}
