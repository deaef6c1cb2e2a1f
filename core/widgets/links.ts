/** The link that app/locations/open.tsx handles. Without a parameter it shows the device's position. */
export function createLocationUrl(parameter?: { name: 'id' | 'site'; value: string }): string {
  const query = parameter ? `?${parameter.name}=${encodeURIComponent(parameter.value)}` : '';
  return `couplet://locations/open${query}`;
}
