import proxyAddr from 'proxy-addr';
import * as v from 'valibot';

function createIntegerSetting(
  min: number,
  max: number,
): v.GenericSchema<string, number> {
  const message = `an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function createListSetting(
  isValidItem: (item: string) => boolean,
  message: string,
): v.GenericSchema<string | undefined, string[]> {
  return v.pipe(
    v.optional(v.string(), ''),
    v.transform(text => text.split(/[\s,]+/).filter(Boolean)),
    v.check(items => items.every(isValidItem), message),
  );
}

function isAddressRange(text: string): boolean {
  try {
    proxyAddr.compile(text);
    // A bare number parses as an IPv4 address, but it is meant as a hop count.
    return !/^\d+$/.test(text);
  } catch {
    return false;
  }
}

function isHttpOrigin(text: string): boolean {
  return (
    /^https?:\/\//i.test(text) &&
    URL.canParse(text) &&
    new URL(text).href === `${new URL(text).origin}/`
  );
}

const settingsSchema = v.object({
  PORT: v.optional(createIntegerSetting(0, 65535), '3000'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PUBLIC_URL: v.optional(
    v.pipe(
      v.string(),
      v.check(
        isHttpOrigin,
        'an http(s) origin without a path, such as https://timer.example.com',
      ),
      v.transform(text => new URL(text).origin),
    ),
  ),
  TRUSTED_PROXIES: createListSetting(
    isAddressRange,
    'a comma-separated list of IP addresses or CIDR ranges',
  ),
  MAX_SOCKETS_PER_ADDRESS: v.optional(
    createIntegerSetting(1, 1_000_000),
    '2500',
  ),
  APPLE_APP_ID: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^[A-Z0-9]{10}\.[\w.-]+$/,
        'a team id and bundle id, such as ABCDE12345.app.sametick',
      ),
    ),
  ),
  ANDROID_PACKAGE: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^[a-z]\w*(\.[a-z]\w*)+$/i,
        'an application id, such as app.sametick',
      ),
    ),
    'app.sametick',
  ),
  ANDROID_CERT_FINGERPRINTS: createListSetting(
    item => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i.test(item),
    'a comma-separated list of colon-delimited SHA-256 fingerprints',
  ),
});
export type ServerSettings = v.InferOutput<typeof settingsSchema>;

/** A blank variable counts as unset. Throws an error that names each invalid variable. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): ServerSettings {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = v.safeParse(settingsSchema, Object.fromEntries(variables), {
    abortPipeEarly: true,
  });
  if (result.success) {
    return result.output;
  }
  const messages = result.issues.map(issue => {
    const name = String(issue.path?.[0].key);
    return `${name} must be ${issue.message}; received ${JSON.stringify(environment[name])}`;
  });
  throw new Error(messages.join('\n'));
}
