import type { TFunction } from 'i18next';

/** Autofill is off, since it would offer the phone's owner for someone else's details. */
export const contactInputs = (t: TFunction<'handoff'>) =>
  ({
    name: { label: t('contact.name'), autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
    phone: {
      label: t('contact.phone'),
      placeholder: t('contact.phonePlaceholder'),
      hint: t('contact.phoneHint'),
      inputMode: 'tel',
      autoComplete: 'off',
    },
  }) as const;
