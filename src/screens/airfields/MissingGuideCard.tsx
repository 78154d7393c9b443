import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../components/theme/theme';
import { useGuideSyncQuery } from '../../state/airfields/guide';
import { describeError } from '../../utils/api/errors';

/** The progress or failure of the first sync. Render it while the guide is empty. */
export function MissingGuideCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending, isFetching, error, refetch } = useGuideSyncQuery();
  const isLoading = isPending || isFetching;
  return (
    <ListCard>
      <ListRow
        icon={isLoading ? 'cloud-download-outline' : 'cloud-off-outline'}
        title={t(isLoading ? 'airfields.guide.loading' : 'airfields.guide.missingTitle')}
        caption={error && !isLoading ? describeError(error) : t('airfields.guide.missingMessage')}
        trailing={
          isLoading ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          ) : (
            <LinkButton label={t('common.retry')} onPress={refetch} />
          )
        }
      />
    </ListCard>
  );
}
