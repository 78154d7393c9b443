import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { InterpretedSearch } from './InterpretedSearch';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import { ListSkeleton } from '../../../components/Skeleton';
import { CARD_GAP, SCREEN_MARGIN } from '../../../components/theme/metrics';
import { useInterpretationMutation } from '../../../state/nearby/describedSearch';
import { useUnits } from '../../../state/preferences';
import { listFilterChips, MAX_DESCRIPTION_LENGTH } from '../../../utils/nearby/searchFilters';
import type { SearchOrigin } from '../../airfields/search/useSearchOrigin';

const EXAMPLES = [
  { name: 'lunch', icon: 'coffee-outline' },
  { name: 'fuel', icon: 'gas-station-outline' },
  { name: 'camping', icon: 'tent' },
] as const;

function Examples({ onSelect }: { onSelect(text: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('nearby.describe.examplesTitle')}>
      <ListCard>
        {EXAMPLES.map(({ name, icon }) => {
          const text = t(`nearby.describe.examples.${name}`);
          return (
            <ListRow
              key={name}
              icon={icon}
              title={text}
              hasChevron={false}
              onPress={() => onSelect(text)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

interface DescribeSearchProps {
  origin: SearchOrigin;
  text: string;
  onChangeText(text: string): void;
}

/** The Search tab that finds airfields from a plain-English description. */
export function DescribeSearch({ origin, text, onChangeText }: DescribeSearchProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const {
    data: interpretation,
    error,
    isPending,
    mutate,
    reset,
    submittedAt,
  } = useInterpretationMutation();

  function changeText(newText: string): void {
    onChangeText(newText);
    if (newText === '') reset();
  }

  function submitDescription(description: string): void {
    if (description.trim() === '') return;
    Keyboard.dismiss();
    onChangeText(description);
    mutate(description);
  }

  return (
    <>
      <Row style={styles.field}>
        <SearchField
          label={t('nearby.describe.label')}
          value={text}
          maxLength={MAX_DESCRIPTION_LENGTH}
          autoCorrect
          onChangeText={changeText}
          onSubmitEditing={() => submitDescription(text)}
        />
        <IconButton
          variant="primary"
          icon="arrow-right"
          label={t('nearby.describe.submit')}
          isDisabled={isPending || text.trim() === ''}
          onPress={() => submitDescription(text)}
        />
      </Row>
      {interpretation && listFilterChips(interpretation.filters, units).length > 0 ? (
        <InterpretedSearch
          key={submittedAt}
          interpretation={interpretation}
          origin={origin}
          onClear={() => changeText('')}
        />
      ) : (
        <ScrollContent>
          <ErrorBanner error={error} />
          {interpretation && (
            <Banner
              tone="warning"
              icon="help-circle-outline"
              title={t('nearby.describe.notUnderstoodTitle')}
              message={t('nearby.describe.notUnderstoodMessage')}
            />
          )}
          {isPending ? <ListSkeleton /> : <Examples onSelect={submitDescription} />}
        </ScrollContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
});
