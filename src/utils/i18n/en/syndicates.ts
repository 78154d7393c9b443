export const syndicates = {};

export const syndicatesErrors = {};
