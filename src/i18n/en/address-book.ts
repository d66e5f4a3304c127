export const addressBook = {};
