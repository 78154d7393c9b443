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
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useIsSignedIn } from '../../state/account/profile';
import { usePprsQuery } from '../../state/ppr/pprs';
import type { Ppr } from '../../utils/ppr/types';
import { DestinationSheet } from '../ppr/DestinationSheet';
import { PprCard } from '../ppr/PprCard';

/** EmptyState has top padding of its own, except on a short screen. */
function PromptCard({ children }: { children: ReactNode }): ReactNode {
  const isShort = useIsShortScreen();
  return <SummaryCard style={!isShort && { paddingTop: 0 }}>{children}</SummaryCard>;
}

function NoVisitCard(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PromptCard>
        <EmptyState
          icon="map-marker-radius-outline"
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
          action={{ label: t('ppr.titles.ppr'), onPress: () => setIsSheetOpen(true) }}
        />
      </PromptCard>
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
      <PromptCard>
        <SignInPrompt
          icon="calendar-blank-outline"
          title={t('plans.signInTitle')}
          message={t('plans.signInMessage')}
        />
      </PromptCard>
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
