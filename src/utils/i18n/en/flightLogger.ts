export const flightLogger = {};
