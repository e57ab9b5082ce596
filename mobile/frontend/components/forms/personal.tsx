import { LIMITS } from '@quadhop/contract';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOpenPage } from '@/hooks/useOpenPage';
import { FormCheckbox, FormField } from './bindings';

// Each kind of personal detail, with its label, keyboard and autofill hint.

type Props<Values extends FieldValues, Checked> = Omit<
  ComponentProps<typeof FormField<Values, Checked>>,
  'label'
> & {
  label?: string;
};

/** Makes the keyboard's return key move on, and stay open. */
export const thenGoTo = (focusNext: () => void) =>
  ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext }) as const;

export const thenSubmit = (submit: () => void) =>
  ({ enterKeyHint: 'done', onSubmitEditing: submit }) as const;

export function NameField<Values extends FieldValues, Checked>(props: Props<Values, Checked>) {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('fields.name')}
      icon="user"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Checked>(props: Props<Values, Checked>) {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('fields.phone')}
      hint={t('fields.phoneHint')}
      placeholder={t('fields.phoneExample')}
      icon="phone"
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Checked>({
  domain,
  ...props
}: Props<Values, Checked> & { domain?: string }) {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('fields.email')}
      placeholder={t('fields.emailExample', { domain: domain ?? t('fields.anyDomain') })}
      icon="mail"
      inputMode="email"
      autoComplete="email"
      // iOS saves a password under the field that is marked as its user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Checked>(props: Props<Values, Checked>) {
  const { t } = useTranslation('account');
  return (
    <FormField password label={t('fields.password')} icon="lock" autoComplete="current-password" {...props} />
  );
}

export function NewPasswordField<Values extends FieldValues, Checked>(props: Props<Values, Checked>) {
  const { t } = useTranslation('account');
  return (
    <PasswordField
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', { count: LIMITS.passwordMinChars })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function TermsField<Values extends FieldValues, Checked>(
  props: Pick<Props<Values, Checked>, 'control' | 'name'>,
) {
  const { t } = useTranslation('account');
  const openPage = useOpenPage();
  const links = (['terms', 'privacy'] as const).map((page) => ({
    label: t(`pages.${page}`),
    onPress: () => openPage(page),
  }));
  return <FormCheckbox label={t('fields.terms')} links={links} {...props} />;
}
