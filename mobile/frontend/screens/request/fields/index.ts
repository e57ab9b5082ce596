export { DescriptionField, EstimateField, IfAbsentField, NoteField, PhotosField } from './ItemFields';
export { ReadyTimeField } from './ReadyTimeField';
export { RouteFields } from './RouteFields';
