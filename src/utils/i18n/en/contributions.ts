export const contributions = {};

export const contributionsErrors = {};
