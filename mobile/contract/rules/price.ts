import { distanceMeters, isInsideArea, type DeliveryArea, type Point } from './geo';

const BASE_FEE_CENTS = 300;
const FEE_CENTS_PER_KM = 100;
const MAX_FEE_CENTS = 800;

export const COURIER_SHARE_PERCENT = 80;
/** Held on top of an item estimate. */
export const ITEM_MARGIN_PERCENT = 20;

export const feeForDistance = (meters: number): number =>
  Math.min(MAX_FEE_CENTS, BASE_FEE_CENTS + FEE_CENTS_PER_KM * Math.ceil(Math.round(meters) / 1000));

export const courierShare = (feeCents: number): number =>
  Math.floor((feeCents * COURIER_SHARE_PERCENT) / 100);

export const cancelCharge = (feeCents: number): number => Math.floor(feeCents / 2);

export const itemHold = (estimateCents: number): number =>
  Math.floor((estimateCents * (100 + ITEM_MARGIN_PERCENT)) / 100);

export const totalHold = (order: {
  itemCostEstimateCents: number;
  feeCents: number;
  tipCents: number;
}): number => itemHold(order.itemCostEstimateCents) + order.feeCents + order.tipCents;

/** Null when either end lies outside the delivery area. */
export function quoteTrip(area: DeliveryArea, pickup: Point, dropoff: Point) {
  if (!isInsideArea(area, pickup) || !isInsideArea(area, dropoff)) return null;
  const meters = distanceMeters(pickup, dropoff);
  return { distanceMeters: meters, feeCents: feeForDistance(meters) };
}
