export const contactEdit = {};
