import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlyInRow } from './FlyInRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { CARD_GAP, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useScreenInsets } from '../../components/useScreenInsets';
import { groupBy } from '../../utils/collections';
import type { FlyIn } from '../../utils/events/flyIns';
import { formatDate, getMonthKey } from '../../utils/time/plainDates';

/** The coming fly-ins by month, for a Screen with `isScrolling={false}`. */
export function FlyInList({
  flyIns,
  header,
}: {
  flyIns: FlyIn[];
  header: ReactElement | null;
}): ReactNode {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  return (
    <FlashList
      data={[...groupBy(flyIns, ({ startDate }) => getMonthKey(startDate))]}
      keyExtractor={([monthKey]) => monthKey}
      renderItem={({ item: [monthKey, monthFlyIns] }) => (
        <View style={styles.spaced}>
          <Section
            title={formatDate(monthKey, 'monthYear')}
            detail={t('events.count', { count: monthFlyIns.length })}
          >
            <ListCard>
              {monthFlyIns.map((flyIn) => (
                <FlyInRow key={flyIn.id} flyIn={flyIn} />
              ))}
            </ListCard>
          </Section>
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: CARD_GAP } });
