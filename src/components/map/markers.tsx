import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import type { MapMarker } from './types';
import type { Coordinates } from '../../utils/geo/coordinates';
import { estimateLabelWidth, LABEL_HEIGHT } from '../../utils/geo/mapLabels';
import { t } from '../../utils/i18n';
import { CHOCK_YELLOW, type ColorName, lightColors, NAVY, WHITE } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { fonts } from '../theme/typography';

/** Text with a halo, which keeps it legible on any base map. */
export function MapLabel({ text, color = 'text' }: { text: string; color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  const width = estimateLabelWidth(text);
  const layout = {
    x: width / 2,
    y: 12,
    textAnchor: 'middle',
    fontFamily: fonts.semiBold,
    fontSize: 11,
  } as const;
  return (
    <Svg aria-hidden width={width} height={LABEL_HEIGHT}>
      <SvgText {...layout} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
        {text}
      </SvgText>
      <SvgText {...layout} fill={colors[color]}>
        {text}
      </SvgText>
    </Svg>
  );
}

/** Puts `label` under `children`, with equal space above so that `children` stays centred. */
export function LabelledMarker({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.marker}>
      {children}
      <MapLabel text={label} />
    </View>
  );
}

/** A yellow dot with a name, for the ends of a route. */
export function createWaypointMarker(id: string, position: Coordinates, label: string): MapMarker {
  return {
    id,
    position,
    accessibilityLabel: label,
    contentKey: label,
    content: (
      <LabelledMarker label={label}>
        <View style={[styles.dot, styles.waypoint]} />
      </LabelledMarker>
    ),
  };
}

export function createOwnPositionMarker(position: Coordinates): MapMarker {
  return {
    id: 'ownPosition',
    position,
    accessibilityLabel: t('airfields.position.mine'),
    content: (
      <View style={styles.halo}>
        <View style={[styles.dot, styles.ownPosition]} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  marker: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: LABEL_HEIGHT },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2.5 },
  waypoint: { borderColor: NAVY, backgroundColor: CHOCK_YELLOW },
  ownPosition: { borderColor: WHITE, backgroundColor: lightColors.link },
  halo: { padding: 17, borderRadius: 24, backgroundColor: `${lightColors.link}38` },
});
