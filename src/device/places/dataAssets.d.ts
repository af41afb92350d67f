/** Metro bundles files with this ending as assets without being asked. */
declare module '*.db' {
  const asset: number;
  export default asset;
}
