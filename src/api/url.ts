/** Keeps empty values, which WMS requires, and writes a space as `%20`. */
export function encodeQuery(params: Record<string, string>): string {
  return Object.entries(params)
    .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(value)}`)
    .join('&');
}

/** Returns null unless `text` is an http(s) URL. Release builds cannot load plain HTTP. */
export function toHttpsUrl(text: string | null): string | null {
  const [, remainder] = /^https?:\/\/(\S.*)$/i.exec(text?.trim() ?? '') ?? [];
  return remainder ? `https://${remainder.replaceAll(' ', '%20')}` : null;
}
