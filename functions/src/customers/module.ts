import { reconcileCustomerAction } from '@/domain/customers/actions';
import { AppError } from '@/domain/errors';
import { handleAction } from '../core/callable';
import { getDocumentRef } from '../core/firestore';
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
      const { exists } = await getDocumentRef(companyId, `customers/${customerId}`).get();
      if (!exists) throw new AppError('not_found', `customerId: customers/${customerId} does not exist`);
      await reconcileCustomer(companyId, customerId);
      return null;
    }),
  ],
  sweep: reconcileFlaggedCustomers,
  releaseOwnership: releaseCustomerRecords,
};
