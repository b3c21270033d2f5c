export const matchSetup = {};
