export { buildIndex, type CollegeIndex } from './buildIndex';
export { largestFirst, MOST_RESULTS, searchColleges } from './search';
