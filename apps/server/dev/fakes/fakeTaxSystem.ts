import { type AssessmentKey, getUnpaidAmount, sumRupees } from '@civic/contract';
import { subMonths } from 'date-fns/subMonths';
import type { Assessment, TaxSystem } from '../../src/integrations/taxSystem';
import type { FakeContext } from './fakeContext';
import { createOutageError } from './outages';

export const FAKE_ASSESSMENT_KEYS = {
  sample: { type: 'property', assessmentNo: '1234567890' },
  vacantLand: { type: 'vacantLand', assessmentNo: '2045518830' },
  fullyPaid: { type: 'property', assessmentNo: '1086420975' },
  arrears: { type: 'property', assessmentNo: '0071942586' },
} satisfies Record<string, AssessmentKey>;

export function createFakeTaxSystem({ clock, outages }: FakeContext): TaxSystem {
  return {
    findAssessment(key) {
      if (outages.tax) return Promise.reject(createOutageError('tax', outages));
      const assessment = listAssessments(clock.now()).find(
        ({ type, assessmentNo }) => type === key.type && assessmentNo === key.assessmentNo,
      );
      return Promise.resolve(assessment ?? null);
    },
  };
}

function listAssessments(now: Date): (Assessment & AssessmentKey)[] {
  const { sample, vacantLand, fullyPaid, arrears } = FAKE_ASSESSMENT_KEYS;
  // prettier-ignore
  return [
    { ...sample, ownerName: 'A. Citizen', outstanding: 4210, dueDate: '2024-09-30', lines: [{ year: '2024-25', demand: 4210, paid: 0 }] },
    { ...vacantLand, ownerName: 'Lakshmi Rao', ...buildBill(now, [[2760, 2760], [2940, 2940], [3150, 3150], [3360, 1680]]) },
    { ...fullyPaid, ownerName: 'Lakshmi Rao', ...buildBill(now, [[5400, 5400], [5820, 5820], [6240, 6240]]) },
    { ...arrears, ownerName: 'వెంకట సత్యనారాయణ మూర్తి', ...buildBill(now, [[31200, 31200], [33800, 33800], [36450, 36450], [39100, 14250.25], [42300, 0], [45250.75, 0]]) },
  ];
}

/** The last of `yearlyAmounts` is for the financial year (April to March) of `now`, and is due when that year ends. */
function buildBill(
  now: Date,
  yearlyAmounts: [demand: number, paid: number][],
): Pick<Assessment, 'outstanding' | 'dueDate' | 'lines'> {
  const endYear = subMonths(now, 3).getFullYear() + 1;
  const lines = yearlyAmounts.map(([demand, paid], index) => {
    const startYear = endYear - yearlyAmounts.length + index;
    return { year: `${startYear}-${String(startYear + 1).slice(-2)}`, demand, paid };
  });
  return { outstanding: sumRupees(lines.map(getUnpaidAmount)), dueDate: `${endYear}-03-31`, lines };
}
