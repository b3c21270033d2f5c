export const playerReport = {};
