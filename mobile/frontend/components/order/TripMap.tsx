import type { OrderCore } from '@quadhop/contract';
import { MapView } from '@/components/map';

export function TripMap({ order }: { order: Pick<OrderCore, 'pickup' | 'dropoff'> }) {
  const pins = (['pickup', 'dropoff'] as const).map((kind) => ({
    ...order[kind],
    kind,
    label: order[kind].name,
  }));
  return <MapView line pins={pins} />;
}
