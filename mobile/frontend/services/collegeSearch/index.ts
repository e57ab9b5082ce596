export { largestFirst } from './best';
export { buildIndex, type CollegeIndex } from './buildIndex';
export { searchColleges } from './search';
