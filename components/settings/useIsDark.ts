export function useIsDark(): boolean {
  return false;
}
