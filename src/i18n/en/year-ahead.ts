export const yearAhead = {};
