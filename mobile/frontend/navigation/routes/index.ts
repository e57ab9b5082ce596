import type { ComponentType } from 'react';
import type { Stage } from '../feature';
import type { RootParams } from '../params';
import { accountFeature } from './account';
import { campusFeature } from './campus';
import { courierFeature } from './courier';
import { orderFeature } from './order';

const features = [accountFeature, campusFeature, orderFeature, courierFeature];

export const screensOf = (stage: Stage) =>
  features
    .flatMap(({ screens }) => Object.entries<{ component: unknown; stages?: Stage[] }>(screens))
    .filter(([, { stages = ['member'] }]) => stages.includes(stage))
    // `Feature` has already checked each component against its route's params.
    .map(([name, { component }]) => ({
      name: name as keyof RootParams,
      component: component as ComponentType,
    }));

export const alwaysOn = features.flatMap((feature) => feature.alwaysOn ?? []);
