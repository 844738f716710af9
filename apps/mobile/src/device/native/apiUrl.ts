const DEFAULT_API_PORT = '4000';

interface ApiUrlSources {
  /** EXPO_PUBLIC_API_URL. */
  configuredUrl: string | undefined;
  /** The `host:port` of Metro. Undefined in a release build. */
  metroHostUri: string | undefined;
  /** EXPO_PUBLIC_API_PORT. */
  apiPort: string | undefined;
}

/** Returns the configured address, else that of the API on the machine that serves Metro. */
export function resolveApiUrl({ configuredUrl, metroHostUri, apiPort }: ApiUrlSources): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (!metroHostUri) throw new Error('EXPO_PUBLIC_API_URL must be set for a build that Metro does not serve');
  return `http://${new URL(`http://${metroHostUri}`).hostname}:${apiPort || DEFAULT_API_PORT}`;
}
