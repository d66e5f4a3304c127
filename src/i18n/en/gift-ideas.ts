export const giftIdeas = {};
