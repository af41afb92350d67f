export const sync = ``;
