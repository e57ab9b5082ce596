export const campusTasks = {};
