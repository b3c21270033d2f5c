export const timeout = {};
