export function TopUpSheet() {
  return null;
}
