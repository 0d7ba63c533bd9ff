export async function openSettings(): Promise<void> {
  throw new Error('A page cannot open the browser’s settings. Use the icon beside its address.');
}
