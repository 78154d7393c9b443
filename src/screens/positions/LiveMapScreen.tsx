import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrafficMap, type TrafficMapProps } from './TrafficMap';
import { IcaoSign } from '../../components/IcaoSign';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CARD_GAP, radii, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { useScreenInsets } from '../../components/useScreenInsets';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';

const MAX_LARGE_NAME_LENGTH = 13;

function DestinationName({ destination }: { destination: Airfield }): ReactNode {
  const name = getShortName(destination);
  const isLarge = name.length <= MAX_LARGE_NAME_LENGTH;
  return (
    <Row>
      <Text role="heading" variant={isLarge ? 'subtitle' : 'numericValue'} numberOfLines={2}>
        {name}
      </Text>
      {isLarge && destination.icao ? <IcaoSign code={destination.icao} /> : null}
    </Row>
  );
}

interface LiveMapScreenProps extends TrafficMapProps {
  /** False if no aircraft can appear, which gives the panel more room. */
  isLive: boolean;
  /** Shown above the destination's name. */
  caption: string;
  figure: { label: string; value: string };
  children: ReactNode;
}

/** A map of aircraft bound for one airfield, above a scrolling panel of `children`. */
export function LiveMapScreen({
  isLive,
  caption,
  figure,
  actions,
  children,
  ...map
}: LiveMapScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const buttons = (
    <>
      <IconButton
        variant="floating"
        icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
        label={t(isExpanded ? 'positions.collapseMap' : 'positions.expandMap')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {actions}
    </>
  );

  return (
    <Column flex={1}>
      <View style={isExpanded ? { flex: 1 } : { height: isLive ? '47%' : '34%' }}>
        <TrafficMap {...map} actions={buttons} />
      </View>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.background },
          isExpanded ? { paddingBottom: insets.bottom } : { flex: 1 },
        ]}
      >
        <Row gap={CARD_GAP} align="flex-start" style={styles.headline}>
          <Column flex={1}>
            <Text variant="caption">{caption}</Text>
            <DestinationName destination={map.destination} />
          </Column>
          <Column accessible align="flex-end">
            <Text variant="caption">{figure.label}</Text>
            <Text variant="subtitle">{figure.value}</Text>
          </Column>
        </Row>
        {!isExpanded && <ScrollContent>{children}</ScrollContent>}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  headline: { paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 14, paddingBottom: 10 },
});
