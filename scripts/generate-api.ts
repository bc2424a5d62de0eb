import { createClient } from '@hey-api/openapi-ts';

import { getServerCommand, runCommand } from './runCommand';

runCommand(
  getServerCommand(
    'python manage.py spectacular --file contracts/openapi.yaml --validate --fail-on-warn',
  ),
);

void createClient({
  input: './server/contracts/openapi.yaml',
  output: 'lib/api/generated',
  logs: { level: 'silent', file: false },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Each call names its account's client, so no request can carry another account's token.
    { name: '@hey-api/sdk', client: false, auth: false },
  ],
});
