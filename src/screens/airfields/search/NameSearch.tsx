import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/Section';
import { CARD_GAP, SCREEN_MARGIN } from '../../../components/theme/metrics';
import { useAirfields } from '../../../state/airfields/guide';
import { searchAirfields } from '../../../utils/airfields/search';
import { NewAirfieldRow } from '../../contributions/ContributeSection';
import { AirfieldList } from '../AirfieldList';
import { AirfieldSuggestions } from '../AirfieldSuggestions';

interface NameSearchProps {
  text: string;
  onChangeText(text: string): void;
}

export function NameSearch({ text, onChangeText }: NameSearchProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const airfields = useAirfields();
  const query = useDeferredValue(text);
  const results = useMemo(() => searchAirfields(airfields, query), [airfields, query]);
  return (
    <>
      <Row style={styles.field}>
        <SearchField
          autoFocus
          label={t('airfields.search.label')}
          value={text}
          onChangeText={onChangeText}
        />
      </Row>
      {results.length > 0 ? (
        // The key returns the list to the best match when the query changes.
        <AirfieldList
          key={query}
          airfields={results}
          header={<SectionHeader title={t('airfields.count', { count: results.length })} />}
        />
      ) : (
        <ScrollContent>
          <AirfieldSuggestions query={query} />
          <ListCard>
            <ListRow
              icon="key-outline"
              title={t('airfields.access.prompt')}
              caption={t('airfields.access.promptCaption')}
              onPress={() => navigation.navigate('AirfieldAccess')}
            />
            {query.trim() !== '' && <NewAirfieldRow name={query.trim()} />}
          </ListCard>
        </ScrollContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
});
