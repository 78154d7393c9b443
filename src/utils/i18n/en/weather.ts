export const weather = {};

export const weatherErrors = {};
