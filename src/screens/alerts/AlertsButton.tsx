import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnreadDot } from './UnreadDot';
import { IconButton } from '../../components/IconButton';
import { useUnreadAlertIds } from '../../state/alerts/alerts';

export function AlertsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadAlertIds().length;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('alerts.unreadTitle', { count }) : t('alerts.title')}
        onPress={() => navigation.navigate('Alerts')}
      />
      {count > 0 && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({ dot: { position: 'absolute', top: 7, right: 8 } });
