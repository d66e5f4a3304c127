export const giftHistory = {};
