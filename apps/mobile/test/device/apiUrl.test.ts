import { resolveApiUrl } from '../../src/device/native/apiUrl';

test.each([
  [{ metroHostUri: '192.0.2.7:8081' }, 'http://192.0.2.7:4000'],
  [{ metroHostUri: '192.0.2.7:8081', apiPort: '4100' }, 'http://192.0.2.7:4100'],
  [{ metroHostUri: '192.0.2.7:8081', configuredUrl: 'https://api.example.org/' }, 'https://api.example.org'],
])('resolves %j to %s', (sources, expectedUrl) => {
  expect(resolveApiUrl(sources)).toBe(expectedUrl);
});

test('names the missing setting in a release build', () => {
  expect(() => resolveApiUrl({})).toThrow('EXPO_PUBLIC_API_URL');
});
