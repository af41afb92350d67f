export const streets = ``;
