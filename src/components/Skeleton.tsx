import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { ListCard } from './Card';
import { Column, Row } from './layout';
import { CARD_GAP, radii } from './theme/metrics';
import { useTheme } from './theme/theme';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width,
  radius = radii.tile,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ height, width, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />
  );
}

/** Announces its SkeletonBlocks as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={CARD_GAP}>
      {children}
    </Column>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={12} style={{ paddingVertical: 11 }}>
            <SkeletonBlock width={40} height={40} />
            <Column flex={1} gap={8}>
              <SkeletonBlock width="60%" height={13} />
              <SkeletonBlock width="40%" height={11} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}
