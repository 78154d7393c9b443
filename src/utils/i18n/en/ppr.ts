export const ppr = {};

export const pprErrors = {};
