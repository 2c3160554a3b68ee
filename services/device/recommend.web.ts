export const storeUrl: string | null = null;

export async function recommendApp(
  message: string,
): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(`${message} ${window.location.origin}`);
  return 'copied';
}
