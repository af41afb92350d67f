export function PinSpotButton() {
  return null;
}
