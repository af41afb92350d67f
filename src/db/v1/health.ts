export const health = ``;
