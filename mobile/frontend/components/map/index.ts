export type { MapPin } from '@/services/tileMap';
export type { MapPlace } from './MapDrawing';
export { MapView } from './MapView';
