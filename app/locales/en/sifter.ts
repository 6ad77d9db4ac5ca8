export const sifter = {};
