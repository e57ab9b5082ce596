import { z } from 'zod';
import { PARTIES } from '../rules/handoff';
import { LIMITS } from '../rules/limits';
import { Done, field, Keyed, pageOf, PageQuery } from '../schemas/fields';
import { MessageView, OrderSummary, OrderView } from '../schemas/order';
import { ContactCorrection, OrderRequest, PresenceInput, SpotInput } from '../schemas/request';
import type { EndpointTable } from './endpoint';

export const orderEndpoints = {
  quote: {
    method: 'post',
    path: '/quote',
    summary: 'Price a trip',
    input: z.object({ pickup: SpotInput, dropoff: SpotInput }),
    output: z.object({ distanceMeters: z.int(), feeCents: z.int() }),
  },
  createOrder: {
    method: 'post',
    path: '/orders',
    summary: 'Hold the money and post the order',
    input: OrderRequest,
    output: OrderView,
  },
  findCheckout: {
    method: 'get',
    path: '/checkouts/:id',
    summary: 'Find the order that your checkout with this key made, if it made one',
    output: z.object({ order: OrderView.nullable() }),
  },
  listOrders: {
    method: 'get',
    path: '/orders',
    summary: 'List your orders, newest first',
    input: PageQuery.extend({ scope: z.enum(['active', 'past']) }),
    output: pageOf(OrderSummary),
  },
  getOrder: {
    method: 'get',
    path: '/orders/:id',
    summary: 'Read an order that you placed',
    output: OrderView,
  },
  cancelOrder: {
    method: 'post',
    path: '/orders/:id/cancel',
    summary: 'Cancel for the charge that you were shown',
    input: Keyed.extend({ chargeCents: z.int(), reason: field.line(LIMITS.noteChars).optional() }),
    output: OrderView,
  },
  confirmOrder: {
    method: 'post',
    path: '/orders/:id/confirm',
    summary: 'Show a given-back order to couriers again',
    input: Keyed,
    output: OrderView,
  },
  findAnotherCourier: {
    method: 'post',
    path: '/orders/:id/release',
    summary: 'Take a stalled order from its courier',
    input: Keyed,
    output: OrderView,
  },
  answerCost: {
    method: 'post',
    path: '/orders/:id/cost',
    summary: 'Approve or decline the exact item cost that the courier asked for',
    input: Keyed.extend({ amountCents: z.int(), approve: z.boolean() }),
    output: OrderView,
  },
  changeTip: {
    method: 'put',
    path: '/orders/:id/tip',
    summary: 'Set the tip’s new total',
    input: Keyed.extend({ tipCents: field.cents(LIMITS.tipCents) }),
    output: OrderView,
  },
  rateOrder: {
    method: 'post',
    path: '/orders/:id/rating',
    summary: 'Rate the other person, once',
    input: z.object({ stars: z.int().min(1).max(5), comment: field.text(LIMITS.noteChars).optional() }),
    output: Done,
  },
} as const satisfies EndpointTable;

export const handoffEndpoints = {
  correctContact: {
    method: 'put',
    path: '/orders/:id/contact',
    summary: 'Correct the name, phone or room of one end',
    input: ContactCorrection,
    output: OrderView,
  },
  replaceLink: {
    method: 'post',
    path: '/orders/:id/link',
    summary: 'Close one person’s link and make a new one',
    input: Keyed.extend({ party: z.enum(PARTIES) }),
    output: OrderView,
  },
  tellPresence: {
    method: 'put',
    path: '/orders/:id/presence',
    summary: 'As one of the ends, say when you will be there',
    input: PresenceInput,
    output: OrderView,
  },
} as const satisfies EndpointTable;

export const chatEndpoints = {
  listMessages: {
    method: 'get',
    path: '/orders/:id/messages',
    summary: 'List an order’s chat, newest first',
    input: PageQuery,
    output: pageOf(MessageView),
  },
  sendMessage: {
    method: 'post',
    path: '/orders/:id/messages',
    summary: 'Send a message while a courier holds the order',
    input: Keyed.extend({ body: field.text(LIMITS.messageChars, 'Write a message') }),
    output: MessageView,
  },
  readMessages: {
    method: 'post',
    path: '/orders/:id/messages/read',
    summary: 'Mark the chat as read',
    output: Done,
  },
} as const satisfies EndpointTable;

export const photoEndpoints = {
  uploadPhoto: {
    method: 'put',
    path: '/photos/:id',
    summary: 'Upload a JPEG under an id that you make',
    upload: true,
    output: Done,
  },
  getPhoto: { method: 'get', path: '/photos/:id', summary: 'Read a photo that you may see', output: 'jpeg' },
} as const satisfies EndpointTable;
