import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MatchList } from './MatchList';
import { Chip } from '../../../components/Chip';
import { ChipGrid } from '../../../components/ChipGrid';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { SCREEN_MARGIN } from '../../../components/theme/metrics';
import { useUnits } from '../../../state/preferences';
import type { Schemas } from '../../../utils/api/types';
import { listFilterChips } from '../../../utils/nearby/searchFilters';
import { OriginPrompt } from '../../airfields/search/OriginPrompt';
import type { SearchOrigin } from '../../airfields/search/useSearchOrigin';

interface InterpretedSearchProps {
  interpretation: Schemas['Interpretation'];
  origin: SearchOrigin;
  /** Called when the last chip is removed. */
  onClear(): void;
}

/** The filters as removable chips, above their matches. */
export function InterpretedSearch({
  interpretation,
  origin,
  onClear,
}: InterpretedSearchProps): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(interpretation.filters);
  const chips = listFilterChips(filters, useUnits());
  const ignoredText = interpretation.ignoredWords.join(' ');
  return (
    <>
      <Column style={styles.filters}>
        <ChipGrid>
          {chips.map(({ label, remainingFilters }) => (
            <Chip
              key={label}
              label={label}
              accessibilityLabel={t('nearby.describe.remove', { label })}
              trailingIcon="close"
              onPress={() => (chips.length > 1 ? setFilters(remainingFilters) : onClear())}
            />
          ))}
        </ChipGrid>
        {ignoredText !== '' && (
          <Text variant="caption" color="warning" numberOfLines={2} style={styles.ignored}>
            {t('nearby.describe.ignored', { words: ignoredText })}
          </Text>
        )}
      </Column>
      {filters.maxDistanceNm !== null && !origin.position ? (
        <OriginPrompt origin={origin} />
      ) : (
        <MatchList filters={filters} origin={origin} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_MARGIN, marginTop: -4, paddingBottom: 8 },
  ignored: { padding: 4 },
});
