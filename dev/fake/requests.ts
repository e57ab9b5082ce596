import { centerOf, feeForDistance, totalHold, type Args, type DeliveryArea } from '@quadhop/contract';
import { randomUUID } from 'node:crypto';

const METERS_PER_DEGREE = 111_195;

/** A request that checks out as it is, for a trip this far north from the campus's center. */
export function orderRequest(
  campus: DeliveryArea,
  { meters = 800, ...fields }: Partial<Args<'createOrder'>> & { meters?: number } = {},
): Args<'createOrder'> {
  const { lat, lng } = centerOf(campus);
  const { tipCents = 0, itemCostEstimateCents = 0 } = fields;
  return {
    key: randomUUID(),
    type: 'dining',
    description: 'Veggie wrap',
    pickup: { name: 'North Dining', lat, lng },
    dropoff: { name: 'Maple Hall', detail: 'Room 214', lat: lat + meters / METERS_PER_DEGREE, lng },
    holdCents: totalHold({ tipCents, itemCostEstimateCents, feeCents: feeForDistance(meters) }),
    ...fields,
  };
}
