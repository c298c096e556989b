import '../emulatorEnvironment';
import { createCompany, type CompanyCredentials } from '@functions/panel/createCompany';
import { registerCompany } from '../companies';
import { STAND_INS } from '../standIns';
import { loadSampleCalendar } from './calendar';
import { loadSampleCalls } from './calls';
import { loadSampleChats } from './chats';
import { loadSampleCustomers } from './customers';
import { loadSampleDirectory } from './directory';
import { loadSampleLeads } from './leads';
import { loadSampleMail } from './mail';
import { loadSampleTeam } from './team';
import { loadSampleTraffic } from './traffic';

/** In loading order: later sets refer to records of earlier ones. */
const SAMPLE_LOADERS = {
  customers: loadSampleCustomers,
  chats: loadSampleChats,
  leads: loadSampleLeads,
  calls: loadSampleCalls,
  calendar: loadSampleCalendar,
  team: loadSampleTeam,
  mail: loadSampleMail,
  traffic: loadSampleTraffic,
};

/** Creates a company with the sample people, connected to the stand-ins, and loads the named sample sets. */
export async function createSampleCompany(
  id: string,
  sampleSets: 'all' | readonly string[],
): Promise<CompanyCredentials> {
  const company = await createCompany({ id, name: 'Lodos Ofis' });
  registerCompany(company);
  await loadSampleDirectory(company);
  for (const standIn of STAND_INS) await standIn.configureCompany?.(company);
  for (const [name, loadSampleSet] of Object.entries(SAMPLE_LOADERS)) {
    if (sampleSets === 'all' || sampleSets.includes(name)) await loadSampleSet(company);
  }
  return company;
}
