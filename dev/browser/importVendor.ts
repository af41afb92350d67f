/** Loads a library that `serve.mjs` copies, whose megabytes Metro would be slow to compile again. */
export const importVendor = <Library>(file: string) =>
  import(/* @metro-ignore */ `/vendor/${file}`) as Promise<Library>;
