export const pro = ``;
