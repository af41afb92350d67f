export function HealthImportBanner() {
  return null;
}
