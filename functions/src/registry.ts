import { uniq } from 'es-toolkit';
import type { CallableName } from '@/domain/action';
import type { ApiScope } from './core/apiKeys';
import type { SharedFunctionName } from './core/serverModule';
import { linkingModule } from './linking/module';
import { SUBJECT_MODULES } from './modules';
import { panelModule } from './panel/module';
import { retentionModule } from './retention/module';

/** Linking comes first: the other modules' sweeps rely on the presence that its sweep updates. */
const MODULES = [linkingModule, panelModule, retentionModule, ...SUBJECT_MODULES];

export function listRoutes(scope: ApiScope) {
  return MODULES.flatMap((module) => module.routes?.[scope] ?? []);
}

export function listActions(callable: CallableName) {
  return MODULES.flatMap((module) => module.actions ?? []).filter(({ action }) => action.callable === callable);
}

export function listSecrets(functionName: SharedFunctionName) {
  return uniq(MODULES.flatMap((module) => module.secrets?.[functionName] ?? []));
}

/** Runs every module's sweep. A failure in one does not skip the others. */
export async function runSweeps(now: number): Promise<void> {
  const errors: unknown[] = [];
  for (const module of MODULES) {
    await module.sweep?.(now).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `Sweep failed: ${errors.join('; ')}`);
}
