import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '../../utils/i18n';
import { TextField, type TextFieldProps } from '../forms/TextField';

export const userNameSchema = z.string().trim().min(1, i18n.t('invites.nameRequired'));

/** Asks a user who has no name in their profile for one, as they start or join a group. */
export function UserNameField<Values extends FieldValues, Output>(
  props: Pick<TextFieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('invites.name')}
      placeholder={t('invites.namePlaceholder')}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={100}
    />
  );
}
