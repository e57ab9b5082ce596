import { mailOpening } from '../services/campuses/open';

export const campusTasks = { mailOpening };
