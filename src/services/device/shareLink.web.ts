export async function shareLink(url: string): Promise<boolean> {
  if (!navigator.canShare?.({ url })) return false;
  await navigator
    .share({ url })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : Promise.reject(error)));
  return true;
}
