export const airfields = {};

export const airfieldsErrors = {};
