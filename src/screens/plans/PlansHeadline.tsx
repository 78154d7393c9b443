import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { useIsSignedIn } from '../../state/account/profile';
import { usePprsQuery } from '../../state/ppr/pprs';
import type { Ppr } from '../../utils/ppr/types';
import { DestinationSheet } from '../ppr/DestinationSheet';
import { PprCard } from '../ppr/PprCard';

function NoVisitCard(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SummaryCard style={{ paddingTop: 0 }}>
        <EmptyState
          icon="map-marker-radius-outline"
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
          action={{ label: t('ppr.titles.ppr'), onPress: () => setIsSheetOpen(true) }}
        />
      </SummaryCard>
      {isSheetOpen && <DestinationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The next visit, or what leads to one. */
export function PlansHeadline({ nextPpr }: { nextPpr: Ppr | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const query = usePprsQuery();
  if (!isSignedIn) {
    return (
      <SummaryCard style={{ paddingTop: 0 }}>
        <SignInPrompt
          icon="calendar-blank-outline"
          title={t('plans.signInTitle')}
          message={t('plans.signInMessage')}
        />
      </SummaryCard>
    );
  }
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={164} radius={radii.summaryCard} />
    </Skeleton>
  );
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {() =>
        nextPpr ? (
          <Touchable onPress={() => navigation.navigate('Ppr', { pprId: nextPpr.id })}>
            <PprCard ppr={nextPpr} />
          </Touchable>
        ) : (
          <NoVisitCard />
        )
      }
    </QueryContent>
  );
}
