import { log } from '../log';
import type { Gateways } from '../runtime';
import type { Settings } from '../settings';
import { createCourierMailGateway } from './mail.courier';
import { createSmtpMailGateway } from './mail.smtp';
import { createHttpPaymentGateway } from './payment.http';

export function createGateways(settings: Settings): Gateways {
  const mail = createSmtpMailGateway({ url: settings.SMTP_URL, from: settings.MAIL_FROM });
  const { COURIER_API_KEY: apiKey, COURIER_BASE_URL: baseURL } = settings;
  return {
    mail,
    payoutNotices: apiKey ? createCourierMailGateway({ apiKey, baseURL }, mail) : mail,
    payments: createHttpPaymentGateway({
      url: settings.PAYMENTS_URL,
      key: settings.PAYMENTS_KEY,
      onUnknown: (err) => log.warn({ err }, 'The payment provider gave no answer'),
    }),
  };
}
