import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlyInCalendar } from './FlyInCalendar';
import { FlyInList } from './FlyInList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent, StaleDataBanner } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFlyInsQuery } from '../../state/events/events';
import type { ScreenProps } from '../navigation/types';

const VIEWS = ['list', 'calendar'] as const;

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactNode {
  const { t } = useTranslation();
  const query = useFlyInsQuery();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const flyIns = query.data ?? [];
  const postAction = {
    icon: 'plus',
    label: t('contributions.actions.event'),
    onPress: () => navigation.navigate('EventForm'),
  } as const;

  if (flyIns.length === 0) {
    return (
      <Screen title={t('events.title')}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="flag-outline"
              title={t('events.emptyTitle')}
              message={t('events.emptyMessage')}
              action={postAction}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  const banner = query.error && <StaleDataBanner query={query} />;
  return (
    <Screen
      title={t('events.title')}
      isScrolling={false}
      actions={<IconButton variant="primary" {...postAction} />}
      toolbar={
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`events.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'list' ? (
        <FlyInList flyIns={flyIns} header={banner} />
      ) : (
        <ScrollContent>
          {banner}
          <FlyInCalendar flyIns={flyIns} />
        </ScrollContent>
      )}
    </Screen>
  );
}
