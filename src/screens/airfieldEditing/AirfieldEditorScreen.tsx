import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatorSettings } from './OperatorSettings';
import { PhotoEditor } from './PhotoEditor';
import { SECTIONS } from './sections';
import { ListCard, SummaryCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IcaoSign } from '../../components/IcaoSign';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { StaleDataBanner } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsSignedIn } from '../../state/account/profile';
import { useIsOperator } from '../../state/airfieldEditing/airfieldEdits';
import { useAirfield, useGuideSyncQuery } from '../../state/airfields/guide';
import { SECTION_NAMES } from '../../utils/airfieldEditing/airfieldForm';
import { getShortName } from '../../utils/airfields/names';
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
      <SummaryCard gap={2}>
        <Row justify="space-between">
          <Text variant="subtitle">{getShortName(airfield)}</Text>
          {airfield.icao && <IcaoSign code={airfield.icao} />}
        </Row>
        <Text variant="caption">
          {t(isOperator ? 'airfieldEditing.publishHint' : 'contributions.reviewHint')}
        </Text>
      </SummaryCard>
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
