import type { Rating } from '@civic/contract';

export interface ComplaintScenario {
  ageHours: number;
  reporter: string;
  category: string;
  areaId: string;
  description: string;
  photoName?: string;
  landmark?: string;
  /** Defaults to a point near the area's centre. */
  position?: { lat: number; lng: number };
  followers?: string[];
  /** Makes it a bin complaint, which is assigned automatically. */
  binId?: string;
  /** Each of the following fields adds the next status change to the complaint's history. */
  assignee?: string;
  progressRemark?: string;
  resolution?: { remark: string; photoName?: string };
  reopenReason?: string;
  rating?: Rating;
}

/** Oldest first. */
// prettier-ignore
export const COMPLAINT_SCENARIOS: ComplaintScenario[] = [
  { ageHours: 890, reporter: 'citizen', category: 'pothole', areaId: 'mvp-colony', photoName: 'pothole',
    description: 'Deep pothole outside the Sector 4 bus stop. Two scooters have fallen.',
    assignee: 'm_khan', resolution: { remark: 'Filled and levelled with hot mix.', photoName: 'roadRepaired' }, rating: 5 },
  { ageHours: 430, reporter: 'citizen', category: 'newRoad', areaId: 'mvp-colony',
    description: 'The lane behind the school is still a mud track and floods in every rain.', assignee: 'm_khan' },
  { ageHours: 300, reporter: 'ravi_teja', category: 'newStreetLight', areaId: 'rushikonda',
    description: 'There is no light between the beach road and the hostel gate.' },
  { ageHours: 76, reporter: 'citizen', category: 'garbageNotCollected', areaId: 'mvp-colony', photoName: 'binFull',
    description: 'The bin beside the park gate has not been emptied since Monday.',
    assignee: 'officer', progressRemark: 'Vehicle is on the way.',
    resolution: { remark: 'Bin emptied and the area around it swept.', photoName: 'binEmpty' } },
  { ageHours: 68, reporter: 'ravi_teja', category: 'streetNotSwept', areaId: 'mvp-colony', photoName: 'garbageDump',
    description: 'The market lane has not been swept for a week.', landmark: 'Rythu Bazaar',
    assignee: 'officer', resolution: { remark: 'Swept, and added to the daily round.', photoName: 'binEmpty' } },
  { ageHours: 60, reporter: 'sujatha', category: 'encroachment', areaId: 'new-gajuwaka',
    description: 'A shop has built its steps across the footpath near the market.' },
  { ageHours: 26, reporter: 'ravi_teja', category: 'garbageNotCollected', areaId: 'peda-waltair', photoName: 'garbageDump',
    description: 'Garbage is piling up at the corner of the temple street.', followers: ['citizen', 'sujatha'],
    assignee: 'officer', resolution: { remark: 'Cleared this morning.' }, reopenReason: 'Only half of it was taken away.' },
  { ageHours: 24.7, reporter: 'sujatha', category: 'drainBlockage', areaId: 'old-gajuwaka', photoName: 'drainOverflow',
    description: 'మా వీధిలో కాలువ పొంగి మురుగు నీరు రోడ్డు మీదకు వస్తోంది.',
    assignee: 'p_devi', progressRemark: 'Jetting machine has been sent.' },
  { ageHours: 22, reporter: 'citizen', category: 'streetLightFault', areaId: 'mvp-colony', photoName: 'streetLightOff',
    description: 'The light opposite the library has been off for three nights.',
    assignee: 'm_khan', progressRemark: 'A new LED driver is being fitted.', followers: ['ravi_teja', 'sujatha'] },
  { ageHours: 21, reporter: 'ravi_teja', category: 'fallenTree', areaId: 'seethammadhara', photoName: 'fallenTree',
    description: 'A neem tree has fallen and blocks half of the road.' },
  { ageHours: 20, reporter: 'ravi_teja', category: 'binClearance', areaId: 'mvp-colony', binId: '18-014', photoName: 'binFull',
    description: 'Overflowing since the morning.' },
  { ageHours: 19, reporter: 'ravi_teja', category: 'openManhole', areaId: 'akkayyapalem',
    description: 'The manhole cover near the school gate is missing.' },
  { ageHours: 16, reporter: 'sujatha', category: 'binClearance', areaId: 'mvp-colony', binId: '18-014', description: '' },
  { ageHours: 14, reporter: 'sujatha', category: 'garbageDump', areaId: 'mvp-colony', photoName: 'binFull',
    description: 'Bags are left beside the bin every night.', landmark: 'Park gate', assignee: 'officer' },
  { ageHours: 12, reporter: 'ravi_teja', category: 'mosquitoes', areaId: 'mvp-colony',
    description: 'Water is standing in the empty plot and mosquitoes are breeding.', assignee: 'officer',
    // Near the preview's fake GPS position, so that reporting mosquitoes there offers "Me too".
    position: { lat: 17.745, lng: 83.3367 } },
  { ageHours: 7, reporter: 'sujatha', category: 'waterLeak', areaId: 'madhurawada', photoName: 'waterLeak',
    description: 'The main pipe beside the compound wall is leaking at a joint.', assignee: 'p_devi' },
  { ageHours: 5, reporter: 'sujatha', category: 'strayAnimals', areaId: 'pendurthi',
    description: 'A pack of dogs chases children near the primary school.', assignee: 'k_raju' },
  { ageHours: 4, reporter: 'ravi_teja', category: 'strayAnimals', areaId: 'dwaraka-nagar',
    description: 'Pigs are roaming behind the bus complex every evening.', assignee: 'officer' },
  { ageHours: 2, reporter: 'ravi_teja', category: 'otherSanitation', areaId: 'mvp-colony', photoName: 'drainOverflow',
    description: 'Silt from the drain was left on the road.', landmark: 'Sector 9 bus stop' },
  { ageHours: 1, reporter: 'ravi_teja', category: 'pothole', areaId: 'ramnagar', photoName: 'pothole',
    description: 'The road has caved in at the hospital junction.' },
];
