export const media = ``;
