export { OrderSteps } from './OrderSteps';
export { RatingCard } from './RatingCard';
