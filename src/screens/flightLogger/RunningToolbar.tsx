import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KeepAwakeRow } from './KeepAwakeRow';
import { useRecordingControls } from './useRecordingControls';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useScreenInsets } from '../../components/useScreenInsets';
import { joinDetails } from '../../utils/format/text';

/** Floats over the map of the running flight. */
export function RunningToolbar({
  registration,
  gpsBadge,
}: {
  registration: string;
  gpsBadge: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const insets = useScreenInsets();
  const { discardFlight } = useRecordingControls();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function requestDiscard(): void {
    setIsSheetOpen(false);
    void discardFlight();
  }

  return (
    <Row gap={4} style={[styles.toolbar, { marginTop: insets.top }]}>
      <Row flex={1} gap={4} isWrapping>
        <Badge
          tone="danger"
          icon="record-circle"
          label={joinDetails(t('flightLogger.recording'), !isNarrow && registration)}
        />
        {gpsBadge}
      </Row>
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('flightLogger.options')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('flightLogger.options')} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            <KeepAwakeRow />
            <ListRow
              icon="trash-can-outline"
              tone="danger"
              title={t('flightLogger.discard.action')}
              onPress={requestDiscard}
            />
          </ListCard>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: SCREEN_MARGIN } });
