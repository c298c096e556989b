import { parseArgs } from 'node:util';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run company:rotate-key -- --project ID --company ID --scope panel|site|pbx';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      project: { type: 'string', default: process.env.GCLOUD_PROJECT },
      company: { type: 'string' },
      scope: { type: 'string' },
    },
  });
  if (!values.project || !values.company) throw new Error(USAGE);

  // The Admin SDK reads the project when its module loads.
  process.env.GCLOUD_PROJECT = values.project;
  const { apiScopeSchema, rotateApiKey } = await import('@functions/core/apiKeys');
  const { readCompany } = await import('@functions/core/firestore');
  const scope = apiScopeSchema.safeParse(values.scope).data;
  if (!scope) throw new Error(USAGE);

  const company = await readCompany(values.company);
  console.log(await rotateApiKey(company.id, scope));
  console.error(`The previous ${scope} key of ${company.name} no longer works.`);
});
