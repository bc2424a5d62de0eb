export default {
  input: './server/contracts/openapi.yaml',
  output: process.env.API_OUTPUT_DIRECTORY ?? 'lib/api/generated',
  logs: { level: 'silent', file: false },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Each call names its account's client, so no request can carry another account's token.
    { name: '@hey-api/sdk', client: false, auth: false },
  ],
};
