import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PprSignInPrompt } from './PprSignInPrompt';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent, QueryError } from '../../components/QueryContent';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsSignedIn } from '../../state/account/profile';
import type { MovementKind } from '../../utils/ppr/types';

interface MovementContentProps<Movement> {
  kind: MovementKind;
  query: UseQueryResult<Movement[]>;
  movementId: string;
  children(movement: Movement): ReactNode;
}

/** Renders one of the pilot's PPRs or book-outs from their list, or the reason for its absence. */
export function MovementContent<Movement extends { id: string }>({
  kind,
  query,
  movementId,
  children,
}: MovementContentProps<Movement>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const movement = query.data?.find(({ id }) => id === movementId);
  if (!isSignedIn) return <PprSignInPrompt />;
  if (movement) return <QueryContent query={query}>{() => children(movement)}</QueryContent>;
  if (query.isFetching || query.isPending) return <ListSkeleton />;
  if (query.error) return <QueryError query={query} />;
  return (
    <EmptyState
      icon="clipboard-off-outline"
      title={t(`ppr.missing.${kind}.title`)}
      message={t(`ppr.missing.${kind}.message`)}
    />
  );
}
