export const recency = {};
