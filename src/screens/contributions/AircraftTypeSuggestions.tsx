import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { CARD_GAP } from '../../components/theme/metrics';
import { useAircraftTypes } from '../../state/contributions/aircraftTypes';
import { suggestAircraftTypes } from '../../utils/contributions/aircraftTypes';
import type { AircraftType } from '../../utils/contributions/types';

interface AircraftTypeSuggestionsProps {
  /** What the form holds so far. */
  typed: AircraftType;
  onSelect(type: AircraftType): void;
}

/** The listed types that match a text field. If none does, it offers to contribute the text. */
export function AircraftTypeSuggestions({
  typed,
  onSelect,
}: AircraftTypeSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestions = suggestAircraftTypes(useAircraftTypes(), typed.name);
  if (suggestions.some(({ name }) => name === typed.name)) return null;
  return (
    <View style={styles.suggestions}>
      <ChipRow>
        {suggestions.map((type) => (
          <Chip key={type.name} label={type.name} onPress={() => onSelect(type)} />
        ))}
        {suggestions.length === 0 && (
          <Chip
            icon="plus"
            label={t('aircraft.suggestType')}
            onPress={() => navigation.navigate('AircraftTypeForm', typed)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingBottom: CARD_GAP } });
