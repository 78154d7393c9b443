import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Input } from './forms/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { radii } from './theme/metrics';
import { useTheme } from './theme/theme';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, paddingLeft: 14, paddingRight: 2, borderRadius: radii.pill },
  input: { flex: 1, minHeight: 48 },
});
