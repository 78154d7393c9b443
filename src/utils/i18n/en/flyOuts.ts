export const flyOuts = {};

export const flyOutsErrors = {};
