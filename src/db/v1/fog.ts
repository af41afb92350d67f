export const fog = ``;
