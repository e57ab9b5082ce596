/** "214" or "B-12", which reads better after the word "room". */
export const isRoomNumber = (detail: string): boolean => /^[a-z]?-?\d+[a-z]?$/i.test(detail);
