import { isInsideArea, type PlaceKind, type PlaceView } from '@quadhop/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { IconName } from '@/components/ui';
import { useLocations } from '@/hooks/useLocations';
import { useCampus } from '@/hooks/useMe';
import { usePlaces } from '@/hooks/usePlaces';
import { useStored } from '@/hooks/useStored';
import {
  chosenSpotSchema,
  isSameSpot,
  spotAtLocation,
  spotAtPlace,
  spotLabel,
  type ChosenSpot,
} from './spot';

/** `heading` is where a courier is going, and offers campus places only. */
export type SpotKind = 'pickup' | 'dropoff' | 'heading';

export interface SpotChoice {
  section: 'saved' | 'recent' | 'suggested' | 'campus';
  icon: IconName;
  title: string;
  subtitle?: string;
  spot: ChosenSpot;
}

const RECENT_KEPT = 5;
const RecentSpots = z.array(chosenSpotSchema);

const placeIcons: Record<PlaceKind, IconName> = {
  dining_hall: 'coffee',
  restaurant: 'shopping-bag',
  kiosk: 'tablet',
  mail_room: 'package',
  other: 'map-pin',
};

/** A campus's list of buildings seldom says what each one is, so its name stands in. */
const TELLING_NAMES: Partial<Record<PlaceKind, RegExp>> = {
  dining_hall: /\b(dining|diner|cafeteria|food court)\b/i,
  restaurant: /\b(restaurant|grill|pizza|deli|cafe|coffee)\b/i,
  mail_room: /\b(mail|mailroom|post office|package)\b/i,
};

const suits = ({ kind, name }: PlaceView, wanted: PlaceKind) =>
  kind === wanted || (kind === 'other' && TELLING_NAMES[wanted]?.test(name));

export function useRecentSpots(kind: SpotKind) {
  const [recent, stored] = useStored({
    name: `recentSpots:${kind}`,
    version: 1,
    schema: RecentSpots,
    empty: [],
  });
  const remember = (spot: ChosenSpot) =>
    stored.update((spots) => {
      const others = spots.filter((other) => !isSameSpot(other, spot));
      return spot.locationId ? others : [spot, ...others].slice(0, RECENT_KEPT);
    });
  return { recent, remember };
}

/** All that can be chosen, with the likeliest first. */
export function useSpotChoices(kind: SpotKind, prefer?: PlaceKind) {
  const { t } = useTranslation('request');
  const campus = useCampus();
  const placesQuery = usePlaces();
  const { data: places } = placesQuery;
  const { data: locations } = useLocations();
  const { recent } = useRecentSpots(kind);

  const choices = useMemo(() => {
    const saved = (kind === 'heading' ? [] : (locations ?? [])).map((location): SpotChoice => {
      const spot = spotAtLocation(location);
      return { section: 'saved', icon: 'home', title: location.label, subtitle: spotLabel(spot), spot };
    });
    const used = (recent ?? []).flatMap((kept): SpotChoice[] => {
      const place = places?.find(({ id }) => id === kept.placeId);
      if (kept.placeId ? !place : !isInsideArea(campus, kept)) return [];
      const spot = place ? { ...spotAtPlace(place), detail: kept.detail } : kept;
      return [{ section: 'recent', icon: 'clock', title: spotLabel(spot), spot }];
    });
    const listed = (places ?? [])
      .filter(({ id }) => !used.some(({ spot }) => spot.placeId === id && !spot.detail))
      .map((place): SpotChoice => ({
        section: prefer && suits(place, prefer) ? 'suggested' : 'campus',
        icon: placeIcons[place.kind],
        title: place.name,
        subtitle: place.kind === 'other' ? undefined : t(`placeKind.${place.kind}`),
        spot: spotAtPlace(place),
      }));
    const suggested = listed.filter(({ section }) => section === 'suggested');
    const rest = listed.filter(({ section }) => section === 'campus');
    return prefer ? [...used, ...suggested, ...saved, ...rest] : [...saved, ...used, ...rest];
  }, [kind, prefer, locations, recent, places, campus, t]);

  return { choices, placesQuery };
}
