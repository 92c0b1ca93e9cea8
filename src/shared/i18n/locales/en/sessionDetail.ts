export const sessionDetail = {};
