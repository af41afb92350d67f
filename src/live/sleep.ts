/** Real time, for pacing. Whatever the user waits for goes by `clock.after`. */
export const sleep = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));
