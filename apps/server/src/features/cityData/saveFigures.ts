import { formatRevenueMonth, isFutureMonth, type LightingRequest } from '@civic/contract';
import { isDeepStrictEqual } from 'node:util';
import type { Dependencies } from '../../dependencies';
import { createInputError } from '../../http/RequestError';
import { saveLighting, saveRevenue, selectLighting, selectRevenue } from '../dashboard/enteredFigures';
import { auditCityChange, type CityChange } from './auditCityChange';
import { createEditConflictError, runCityEdit } from './editing';

/** An amount of null means that the month has no figure. */
interface RevenueChange {
  month: string;
  amount: number | null;
  previousAmount: number | null;
}

export function changeRevenue(dependencies: Dependencies, actorUid: string, request: RevenueChange): Promise<void> {
  const { month, amount, previousAmount } = request;
  return runCityEdit(dependencies, async (context) => {
    if (amount !== null && isFutureMonth(month, context.clock.now())) throw createInputError({ month: 'futureMonth' });
    const figures = await selectRevenue(context.database);
    const storedAmount = figures.find((figure) => figure.month === month)?.amount ?? null;
    if (storedAmount === amount) return;
    if (storedAmount !== previousAmount) throw createEditConflictError(month);

    const otherFigures = figures.filter((figure) => figure.month !== month);
    await saveRevenue(context, amount === null ? otherFigures : [...otherFigures, { month, amount }]);
    const name = `Revenue of ${formatRevenueMonth(month)}`;
    await auditCityChange(context, actorUid, { dataset: 'metrics', name, change: classifyChange(request) });
  });
}

export function changeLighting(dependencies: Dependencies, actorUid: string, request: LightingRequest): Promise<void> {
  const { previousCounts, ...counts } = request;
  return runCityEdit(dependencies, async (context) => {
    const storedCounts = await selectLighting(context.database);
    if (isDeepStrictEqual(storedCounts, counts)) return;
    if (!isDeepStrictEqual(storedCounts, previousCounts)) throw createEditConflictError('streetLighting');

    await saveLighting(context, counts);
    const change = storedCounts ? 'edited' : 'created';
    await auditCityChange(context, actorUid, { dataset: 'metrics', name: 'Street lighting', change });
  });
}

function classifyChange({ amount, previousAmount }: RevenueChange): CityChange {
  if (amount === null) return 'deactivated';
  return previousAmount === null ? 'created' : 'edited';
}
