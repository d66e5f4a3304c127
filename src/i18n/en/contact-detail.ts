export const contactDetail = {};
