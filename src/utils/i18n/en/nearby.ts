export const nearby = {};

export const nearbyErrors = {};
