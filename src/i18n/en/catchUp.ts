export const catchUp = {};
