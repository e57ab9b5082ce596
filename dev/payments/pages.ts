import { formatCents, type MethodKind } from '@quadhop/contract';
import express, { type Response, Router } from 'express';
import type { PaymentGateway } from '../../mobile/backend/src/gateways/payment.gateway';
import { html, page } from '../web/html';
import type { Bank } from './bank';
import type { Totals } from './ledger';
import { CARD_EXPIRY, findTestMethod, issueToken, testMethods } from './methods';

/** Set-ups that were started and not yet finished, by the id in their page's address. */
export type Setups = Map<string, Parameters<PaymentGateway['startSetup']>[0]>;

const SERVICE = 'Payments sandbox · no real money moves';

const forms = {
  card: {
    title: 'Add a card',
    choice: 'Test card',
    fixed: { 'Expiry date': CARD_EXPIRY, 'Security code': '123' },
    submit: 'Save card',
  },
  payout_account: {
    title: 'Add a payout account',
    choice: 'Test account',
    fixed: { 'Routing number': '110000000', 'Account type': 'Checking' },
    submit: 'Save account',
  },
};

function setupPage(kind: MethodKind) {
  const { title, choice, fixed, submit } = forms[kind];
  const options = testMethods[kind].map(
    ({ behavior, brand, last4, effect }) =>
      html`<option value="${behavior}">${brand} ${last4}: ${effect}</option>`,
  );
  const fields = Object.entries(fixed).map(
    ([label, value]) => html`<label>${label}<input value="${value}" readonly /></label>`,
  );
  return page(
    SERVICE,
    title,
    html`<form method="post">
      <label for="behavior">${choice}</label>
      <select id="behavior" name="behavior">
        ${options}
      </select>
      ${fields}
      <button>${submit}</button>
    </form>`,
  );
}

const confirmationPage = (amountCents: number) =>
  page(
    SERVICE,
    'Confirm this payment',
    html`<form method="post">
      <p>Quadhop asks to hold <b>${formatCents(amountCents)}</b> on your card.</p>
      <button name="answer" value="approve">Confirm payment</button>
      <button name="answer" value="refuse" class="plain">Refuse</button>
    </form>`,
  );

const endPage = (title: string) =>
  page(SERVICE, title, html`<article><p>Close this page to go back to Quadhop.</p></article>`);

function ledgerPage({ openHolds, held, captured, refunded, released, paidOut }: Totals) {
  const sums = {
    Authorized: held,
    Captured: captured,
    Released: released,
    Refunded: refunded,
    'Paid out': paidOut,
  };
  const lines = Object.entries(sums).map(
    ([name, cents]) => html`<p>${name}: <b>${formatCents(cents)}</b></p>`,
  );
  return page(
    SERVICE,
    'Ledger',
    html`<article>
      ${lines}
      <p>Open holds: <b>${openHolds}</b></p>
    </article>`,
  );
}

function expired(response: Response) {
  response.status(404).send(endPage('This page has expired'));
}

/** The pages that a cardholder sees. They take no real number: one picks a test method. */
export function pageRoutes(bank: Bank, setups: Setups) {
  const routes = Router().use(express.urlencoded());

  routes.get('/', (_request, response) => {
    response.send(ledgerPage(bank.ledger.total()));
  });

  routes
    .route('/setup/:id')
    .get((request, response) => {
      const setup = setups.get(request.params.id);
      if (!setup) return expired(response);
      response.send(setupPage(setup.kind));
    })
    .post((request, response) => {
      const setup = setups.get(request.params.id);
      const method = setup && findTestMethod(setup.kind, request.body?.behavior);
      if (!setup || !method) return expired(response);
      setups.delete(request.params.id);
      const back = new URL(setup.returnUrl);
      back.searchParams.set('token', issueToken({ ...setup, behavior: method.behavior }));
      response.redirect(303, back.href);
    });

  routes
    .route('/confirm/:key')
    .get((request, response) => {
      const operation = bank.operations.get(request.params.key);
      if (operation?.request.kind !== 'authorize') return expired(response);
      const { status } = operation.result;
      if (status === 'action_required') response.send(confirmationPage(operation.request.amountCents));
      else response.send(endPage(status === 'succeeded' ? 'Payment confirmed' : 'Payment not confirmed'));
    })
    .post((request, response) => {
      bank.confirm(request.params.key, request.body?.answer === 'approve');
      response.redirect(303, request.path);
    });

  return routes;
}
