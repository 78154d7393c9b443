export const events = {};

export const eventsErrors = {};
