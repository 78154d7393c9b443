import { resolveServerUrl } from './serverUrl';

test("a development build uses the server on Metro's host", () => {
  expect(resolveServerUrl({ configuredUrl: undefined, metroHost: 'laptop.local:8081' })).toBe(
    'http://laptop.local:8000',
  );
});

test.each([undefined, 'http://api.example.com'])('a release build refuses %s', (configuredUrl) => {
  expect(() => resolveServerUrl({ configuredUrl, metroHost: undefined })).toThrow(
    'EXPO_PUBLIC_API_URL',
  );
});
