import {
  ERRORS,
  field,
  hasItemCost,
  isInsideArea,
  isTooFarAhead,
  LIMITS,
  OrderRequest,
  PARTIES,
  READY_TOO_FAR,
  TICKET_PHOTO_MISSING,
  type DeliveryArea,
} from '@quadhop/contract';
import type { z } from 'zod';
import { i18n } from '@/locales';
import { valuesSchema, type RequestValues } from './draft';

export const TypedEstimate = field.typedCents(LIMITS.estimateCents);

/** Applies the server's rules to the form, and reports every fault at once. */
export const requestRules = (area: DeliveryArea) =>
  valuesSchema.superRefine((values, context) => {
    const refuse = (name: keyof RequestValues, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    const check = (name: keyof RequestValues, rule: z.ZodType) => {
      const issue = rule.safeParse(values[name]).error?.issues[0];
      if (issue) refuse(name, issue.message);
    };

    for (const end of ['pickup', 'dropoff'] as const) {
      const spot = values[end];
      if (!spot) refuse(end, i18n.t(`request:route.${end}.missing`));
      else if (!isInsideArea(area, spot)) refuse(end, ERRORS.outside_area[1]);
    }
    check('description', OrderRequest.shape.description);
    check('note', OrderRequest.shape.note);
    if (hasItemCost(values.type)) check('estimate', TypedEstimate);
    if (values.type === 'kiosk' && values.photos.length === 0) refuse('photos', TICKET_PHOTO_MISSING);
    if (values.readyAt && isTooFarAhead(values.readyAt, Date.now())) refuse('readyAt', READY_TOO_FAR);

    if (values.type !== 'person_to_person') return;
    for (const party of PARTIES.filter((each) => each !== values.ordererIs)) {
      check(`${party}Name`, field.name);
      check(`${party}Phone`, field.phone);
    }
    if (!values.itemConfirmed) refuse('itemConfirmed', i18n.t('request:form.confirmItem'));
  });
