export const das = {};
