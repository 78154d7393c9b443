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
import { usePendingPublication } from '../../state/contributions/contributions';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { hasErrorCode } from '../../utils/api/errors';

function AutoAcceptRow({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useEditAirfieldMutation(airfield.id);
  const settings = isPending ? { ...airfield, ...variables } : airfield;
  return (
    <SwitchRow
      icon="check-all"
      title={t('airfieldEditing.settings.autoAccept')}
      caption={t('airfieldEditing.settings.autoAcceptCaption')}
      value={settings.autoAcceptsPpr}
      isDisabled={isPending}
      onChange={(autoAcceptsPpr) =>
        mutate(
          { autoAcceptsPpr },
          { onSuccess: () => showToast(t('airfieldEditing.saved')), onError: showErrorToast },
        )
      }
    />
  );
}

function PrivacyRow({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publication = usePendingPublication(airfield.id);
  const { mutate, isPending, variables } = useEditAirfieldMutation(airfield.id);
  const settings = isPending ? { ...airfield, ...variables } : airfield;

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'review_required')) {
      navigation.navigate('PublicationForm', { airfieldId: airfield.id });
    } else {
      showErrorToast(error);
    }
  }

  async function changePrivacy(isPrivate: boolean): Promise<void> {
    const key = `airfieldEditing.settings.${isPrivate ? 'makePrivate' : 'makePublic'}` as const;
    const isConfirmed = await requestConfirmation({
      title: t(`${key}.title`, { name: getShortName(airfield) }),
      message: t(`${key}.message`),
      confirmLabel: t(`${key}.confirm`),
    });
    if (!isConfirmed) return;
    mutate(
      { isPrivate },
      { onSuccess: () => showToast(t('airfieldEditing.saved')), onError: handleError },
    );
  }

  if (publication && airfield.isPrivate) {
    return (
      <ListRow
        icon="lock-clock"
        title={t('airfieldEditing.settings.private')}
        caption={t('airfieldEditing.settings.publicationPending')}
        onPress={() => navigation.navigate('Contribution', { contributionId: publication.id })}
      />
    );
  }
  return (
    <SwitchRow
      icon="lock-outline"
      title={t('airfieldEditing.settings.private')}
      caption={t('airfieldEditing.settings.privateCaption')}
      value={settings.isPrivate}
      isDisabled={isPending}
      onChange={changePrivacy}
    />
  );
}

export function OperatorSettings({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('airfieldEditing.settings.title')}>
      <ListCard>
        <AutoAcceptRow airfield={airfield} />
        <PrivacyRow airfield={airfield} />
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
