import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatorSettings } from './OperatorSettings';
import { PhotoEditor } from './PhotoEditor';
import { SECTIONS } from './sections';
import { AirfieldSummary } from '../../components/airfields/AirfieldSummary';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { StaleDataBanner } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useIsSignedIn } from '../../state/account/profile';
import { useAirfield, useGuideSyncQuery } from '../../state/airfields/guide';
import { useIsOperator } from '../../state/airfields/myAirfields';
import { SECTION_NAMES } from '../../utils/airfieldEditing/airfieldForm';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';
import { ContributorSignInPrompt } from '../contributions/ContributionForm';
import type { ScreenProps } from '../navigation/types';

/** Lists the sections of a page, for its operator to edit or for any other pilot to correct. */
export function AirfieldEditorScreen({
  navigation,
  route,
}: ScreenProps<'AirfieldEditor'>): ReactNode {
  const { t } = useTranslation();
  const { airfieldId } = route.params;
  const airfield = useAirfield(airfieldId);
  const syncQuery = useGuideSyncQuery();
  const isSignedIn = useIsSignedIn();
  const isOperator = useIsOperator(airfieldId);
  const title = t(isOperator ? 'airfieldEditing.title' : 'contributions.actions.correction');

  if (!airfield) return <UnavailableAirfieldScreen />;
  if (!isSignedIn) {
    return (
      <Screen title={title}>
        <ContributorSignInPrompt />
      </Screen>
    );
  }
  if (airfield.isPrivate && !isOperator) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock-outline"
          title={t('contributions.correction.privateTitle')}
          message={t('contributions.correction.privateMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <StaleDataBanner query={syncQuery} />
      <AirfieldSummary
        airfield={airfield}
        caption={t(isOperator ? 'airfieldEditing.publishHint' : 'contributions.reviewHint')}
      />
      {isOperator && <PhotoEditor airfield={airfield} />}
      <ListCard>
        {SECTION_NAMES.map((section) => (
          <ListRow
            key={section}
            icon={SECTIONS[section].icon}
            title={t(`airfieldEditing.sections.${section}.title`)}
            caption={t(`airfieldEditing.sections.${section}.caption`)}
            onPress={() => navigation.navigate('AirfieldSectionForm', { airfieldId, section })}
          />
        ))}
      </ListCard>
      {isOperator && <OperatorSettings airfield={airfield} />}
    </Screen>
  );
}
