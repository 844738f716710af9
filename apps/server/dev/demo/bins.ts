import type { Dependencies } from '../../src/dependencies';
import type { DemoUserLookup } from './accounts';

const DEMO_BINS = [
  { id: '18-032', wardNo: 18, lat: 17.7449, lng: 83.3368, officer: 'officer' },
  { id: '18-014', wardNo: 18, lat: 17.7418, lng: 83.3394, officer: 'officer' },
  { id: '17-006', wardNo: 17, lat: 17.7391, lng: 83.3322, officer: 'officer' },
  { id: '27-021', wardNo: 27, lat: 17.7268, lng: 83.3069, officer: 'officer' },
  { id: '07-003', wardNo: 7, lat: 17.8105, lng: 83.3641, officer: 'k_raju' },
  { id: '67-011', wardNo: 67, lat: 17.6902, lng: 83.2111, officer: 'k_raju' },
];

export async function createDemoBins({ database }: Dependencies, getUser: DemoUserLookup): Promise<void> {
  const rows = DEMO_BINS.map(({ officer, ...bin }) => ({
    ...bin,
    qrPayload: `https://bins.example.org/${bin.id}`,
    officerUid: getUser(officer).uid,
  }));
  await database.insertInto('bins').values(rows).execute();
}
