export const positions = {};

export const positionsErrors = {};
