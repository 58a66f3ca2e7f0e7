export function MetronomeIndicator() {
  return null;
}
