export function AvailabilityButton() {
  return null;
}
