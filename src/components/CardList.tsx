import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { ListCardItem } from './Card';
import { Column } from './layout';
import { CARD_GAP, SCREEN_MARGIN } from './theme/metrics';
import { useScreenInsets } from './useScreenInsets';

interface CardListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualised ListCard, for a Screen with `isScrolling={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
}: CardListProps<Item>): ReactNode {
  const insets = useScreenInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <Column gap={CARD_GAP}>{header}</Column> : null}
      ListHeaderComponentStyle={{ paddingBottom: CARD_GAP }}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
    />
  );
}
