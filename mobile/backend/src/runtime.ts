import type { MailGateway } from './gateways/mail.gateway';
import type { PaymentGateway } from './gateways/payment.gateway';
import type { Settings } from './settings';

export interface Gateways {
  payments: PaymentGateway;
  mail: MailGateway;
  payoutNotices: MailGateway;
}

type Runtime = Gateways & { settings: Settings };

let current: Runtime | undefined;

export function provideRuntime(settings: Settings, gateways: Gateways): void {
  current = { settings, ...gateways };
}

/** What the entry point handed in. The operator's commands have none: they leave such work to jobs. */
export function runtime(): Runtime {
  if (!current) throw new Error('This needs a running server');
  return current;
}
