export const towns = ``;
