import { submitApplication, withdrawApplication } from '../services/couriers/application';
import { saveCourierDetails } from '../services/couriers/details';
import { updateCourier } from '../services/couriers/update';
import { thenMe } from './account.controller';
import type { Controllers } from './controller';

export const courierController = {
  saveCourierDetails: thenMe(saveCourierDetails),
  submitApplication: thenMe(submitApplication),
  withdrawApplication: thenMe(withdrawApplication),
  updateCourier: thenMe(updateCourier),
} satisfies Partial<Controllers>;
