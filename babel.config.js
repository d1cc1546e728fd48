// Xcode takes the domain for links from the last path component, which a closing slash would empty.
function assertReleaseServerUrl(serverUrl) {
  if (!/^https:\/\/[\w.-]+(:\d+)?$/.test(serverUrl ?? '')) {
    throw new Error(
      `SAMETICK_SERVER_URL must be the server's https origin in a release build, with no closing slash, such as https://timer.example.com; received ${JSON.stringify(serverUrl)}`,
    );
  }
}

module.exports = api => {
  const serverUrl = api.cache.using(() => process.env.SAMETICK_SERVER_URL);
  if (api.env('production')) {
    assertReleaseServerUrl(serverUrl);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['SAMETICK_SERVER_URL'] },
      ],
      'react-native-worklets/plugin',
    ],
    env: {
      // Jest runs CommonJS, which has no native import().
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
