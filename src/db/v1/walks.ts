export const walks = ``;
