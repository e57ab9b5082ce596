import express from 'express';
import { type Address, listen } from '../web/listen';
import { apiRoutes } from './api';
import { Bank } from './bank';
import { Faults } from './faults';
import { issueToken } from './methods';
import { pageRoutes, type Setups } from './pages';

export type { Fault } from './faults';
export type { Totals } from './ledger';
export type { Behavior } from './methods';
export type Sandbox = Awaited<ReturnType<typeof startSandbox>>;

interface Options extends Address {
  key: string;
  /** Without one, the sandbox forgets everything when it closes. */
  ledgerFile?: string;
}

/** A payment provider that speaks docs/payment-protocol.md and moves no real money. */
export async function startSandbox({ key, ledgerFile, ...address }: Options) {
  const bank = new Bank(ledgerFile);
  const faults = new Faults();
  const setups: Setups = new Map();
  const app = express()
    .use('/v1', apiRoutes(key, bank, setups, faults))
    .use(pageRoutes(bank, setups));
  const server = await listen(app, address);
  const { order, customer, total } = bank.ledger;

  return {
    url: server.url,
    ledger: { order, customer, total, operations: () => [...bank.operations.values()] },
    faults,
    issueToken,
    /** Answers a confirmation page as its cardholder would. */
    async confirm(actionUrl: string, answer: 'approve' | 'refuse' = 'approve') {
      const response = await fetch(actionUrl, { method: 'POST', body: new URLSearchParams({ answer }) });
      await response.text();
      if (!response.ok) throw new Error(`No payment waits at ${actionUrl}`);
    },
    async close() {
      await server.close();
      bank.close();
    },
  };
}
