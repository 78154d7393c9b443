const DEVELOPMENT_SERVER_PORT = 8000;

interface ServerUrlSources {
  configuredUrl: string | undefined;
  /** The `host:port` of the Metro server in a development build; undefined in a release build. */
  metroHost: string | undefined;
}

export function resolveServerUrl({ configuredUrl, metroHost }: ServerUrlSources): string {
  const url = configuredUrl?.replace(/\/+$/, '');
  if (metroHost) return url || `http://${metroHost.split(':')[0]}:${DEVELOPMENT_SERVER_PORT}`;
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${url ?? ''}".`);
  }
  return url;
}
