/** The loopback server. It also serves the exported build, whereas Metro has its own port. */
export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

export async function fetchBytes(url: string, options: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`Request to "${url}" failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
