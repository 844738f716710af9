import type { Dependencies } from '../../src/dependencies';
import { addTaxAccount } from '../../src/features/tax/accounts';
import { FAKE_ASSESSMENT_KEYS } from '../fakes/fakeTaxSystem';
import type { DemoUserLookup } from './accounts';

export async function createDemoTaxAccounts(dependencies: Dependencies, getUser: DemoUserLookup): Promise<void> {
  const { sample, vacantLand, fullyPaid } = FAKE_ASSESSMENT_KEYS;
  for (const key of [sample, vacantLand, fullyPaid]) await addTaxAccount(dependencies, getUser('citizen').uid, key);
}
