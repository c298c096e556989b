import { callApi } from '../companyApi';
import { PORTS } from '../ports';
import type { StandIn } from '../standIn';
import { pbxRouter } from './routes';
import { getSipUrl, startSipServer } from './sip/server';
import { startTeammateHeartbeats } from './teammates';
import { getTenant } from './tenant';

export const pbxStandIn: StandIn = {
  ports: [PORTS.pbx],
  router: pbxRouter,

  async start() {
    const stopSipServer = await startSipServer();
    const stopHeartbeats = startTeammateHeartbeats();
    return () => {
      stopHeartbeats();
      return stopSipServer();
    };
  },

  async configureCompany(company) {
    const sip = { url: getSipUrl(company.companyId), domain: getTenant(company).domain };
    await callApi(company, 'panel', 'PATCH', '/v1/settings', { sip });
  },
};
