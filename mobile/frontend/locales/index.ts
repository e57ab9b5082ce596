import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { campus } from './en/campus';
import { common } from './en/common';
import { courier } from './en/courier';
import { handoff } from './en/handoff';
import { kit } from './en/kit';
import { onboarding } from './en/onboarding';
import { order } from './en/order';
import { request } from './en/request';

const en = { account, campus, common, courier, handoff, kit, onboarding, order, request };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export { i18n };

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});
