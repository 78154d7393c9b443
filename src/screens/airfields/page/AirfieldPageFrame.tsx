import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AirfieldHeadline } from './AirfieldHeadline';
import { FavouriteButton, HomeButton } from './headerButtons';
import { Column, Row } from '../../../components/layout';
import { BackButton } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { CARD_GAP, SCREEN_MARGIN } from '../../../components/theme/metrics';
import { inverseTheme, ThemeContext, useTheme } from '../../../components/theme/theme';
import { useScreenInsets } from '../../../components/useScreenInsets';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';

// Past this scroll offset the headline's name is hidden, so the bar shows it.
const NAME_SCROLL_OFFSET = 84;
const OVERSCROLL_HEIGHT = 600;

/** A fixed navy bar, above a headline that scrolls with `children`. */
export function AirfieldPageFrame({
  airfield,
  children,
}: {
  airfield: Airfield;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const backgroundColor = colors.surfaceInverse;
  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      {isFocused && <StatusBar style="light" />}
      <ThemeContext value={inverseTheme}>
        <Row style={[styles.bar, { paddingTop: insets.top, backgroundColor }]}>
          <BackButton />
          <Text variant="heading" numberOfLines={1} style={styles.barTitle}>
            {isScrolled && getShortName(airfield)}
          </Text>
          <HomeButton airfield={airfield} />
          <FavouriteButton airfield={airfield} />
        </Row>
      </ThemeContext>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      >
        <View style={[styles.headline, { backgroundColor }]}>
          <ThemeContext value={inverseTheme}>
            <AirfieldHeadline airfield={airfield} />
          </ThemeContext>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
          {children}
        </View>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  barTitle: { flex: 1, paddingLeft: 4 },
  // Extends the navy above the content, where iOS reveals it during a pull.
  headline: { marginTop: -OVERSCROLL_HEIGHT, paddingTop: OVERSCROLL_HEIGHT },
  content: { gap: CARD_GAP, paddingTop: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
});
