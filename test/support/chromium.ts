import which from 'which';

export function findChromium(): string {
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].map(
    name => which.sync(name, { nothrow: true }),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}
