import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runCommand } from './runCommand';

const USAGE =
  'Usage: npm run company:create -- --project ID --name NAME [--id ID] [--country TR] [--time-zone Europe/Istanbul] [--language tr]';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      project: { type: 'string', default: process.env.GCLOUD_PROJECT },
      id: { type: 'string', default: randomUUID() },
      name: { type: 'string' },
      country: { type: 'string' },
      'time-zone': { type: 'string' },
      language: { type: 'string' },
    },
  });
  if (!values.project || !values.name) throw new Error(USAGE);

  // The Admin SDK reads the project when its module loads.
  process.env.GCLOUD_PROJECT = values.project;
  const { createCompany } = await import('@functions/panel/createCompany');
  const credentials = await createCompany({ ...values, defaultCountry: values.country, timeZone: values['time-zone'] });
  console.log(JSON.stringify(credentials, null, 2));
  console.error('Store these keys now. Only their hashes are kept.');
});
