export const watch = ``;
