export async function openSystemSettings(): Promise<string | null> {
  return 'Select the icon beside the address bar and allow this site to use the camera and your location.';
}
