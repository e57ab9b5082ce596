import { otherParty } from '@quadhop/contract';
import type { RequestValues } from '../request/draft';

/** The same people and places, the other way round. */
export const swapEnds = (values: RequestValues) =>
  ({
    ordererIs: values.ordererIs === 'neither' ? 'neither' : otherParty(values.ordererIs),
    pickup: values.dropoff,
    dropoff: values.pickup,
    senderName: values.recipientName,
    senderPhone: values.recipientPhone,
    recipientName: values.senderName,
    recipientPhone: values.senderPhone,
  }) satisfies Partial<RequestValues>;
