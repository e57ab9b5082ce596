export { OrderSteps } from './OrderSteps';
export { RatingCard } from './RatingCard';
export { TripMap } from './TripMap';
