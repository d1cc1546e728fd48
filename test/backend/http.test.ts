import { parseSettings } from '../../backend/settings';
import { startRelay, startRoom } from './relayFixture';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function fetchPath(path, environment = {}, headers = {}) {
  return fetch((await startRelay(environment)).origin + path, { headers });
}

test.each([
  ['/healthz', 200, 'no-store'],
  ['/join/ABC234', 200, 'no-cache'],
  ['/assets/index-1a2b3c.css', 200, 'public, max-age=31536000, immutable'],
  ['/assets/missing.js', 404, null],
  ['/.well-known/assetlinks.json', 404, null],
])(
  'GET %s answers %d with Cache-Control %s',
  async (path, status, cacheControl) => {
    const response = await fetchPath(path);
    expect([response.status, response.headers.get('cache-control')]).toEqual([
      status,
      cacheControl,
    ]);
  },
);

test('an inverted Range header does not crash the server', async () => {
  expect((await fetchPath('/', {}, { Range: 'bytes=9-2' })).status).toBe(200);
});

test('the content security policy allows only this origin, over plain http too', async () => {
  const policy = (await fetchPath('/')).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/https:|upgrade-insecure-requests/);
});

test("Apple's association file names the configured app", async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association', {
    APPLE_APP_ID: 'ABCDE12345.app.sametick',
  });
  expect((await response.json()).applinks.details[0].appIDs).toEqual([
    'ABCDE12345.app.sametick',
  ]);
});

test("Android's association file names the configured certificate", async () => {
  const response = await fetchPath('/.well-known/assetlinks.json', {
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  });
  expect((await response.json())[0].target).toMatchObject({
    package_name: 'app.sametick',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('PUBLIC_URL reaches the host as a bare origin', async () => {
  const { host } = await startRoom({
    PUBLIC_URL: ' https://Timer.Example.com/ ',
  });
  expect(host.answer.publicUrl).toBe('https://timer.example.com');
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'timer.example.com'],
  ['PUBLIC_URL', 'https://example.com/timer'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['MAX_SOCKETS_PER_ADDRESS', '0'],
  ['APPLE_APP_ID', 'app.sametick'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name} must be`);
});
