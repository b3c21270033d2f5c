export const rallyLog = {};
