import { reconcileCustomerAction } from '@/domain/customers/actions';
import { handleAction } from '../core/callable';
import type { ServerModule } from '../core/serverModule';
import { activityRoutes } from './activityRoutes';
import { customerRoutes } from './customerRoutes';
import { reassignCustomer, releaseCustomerRecords } from './ownership';
import { proposalRoutes } from './proposalRoutes';
import { reconcileCustomer, reconcileFlaggedCustomers } from './reconcile';

export const customersModule: ServerModule = {
  routes: { panel: [...customerRoutes, ...proposalRoutes, ...activityRoutes] },
  actions: [
    reassignCustomer,
    handleAction(reconcileCustomerAction, async ({ customerId }, { companyId }) => {
      await reconcileCustomer(companyId, customerId);
      return null;
    }),
  ],
  sweep: reconcileFlaggedCustomers,
  releaseOwnership: releaseCustomerRecords,
};
