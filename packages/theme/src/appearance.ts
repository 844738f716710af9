// `iconName` is a Phosphor icon name. Each front end maps it to the component of its own icon package.

export const statusAppearances = {
  Registered: { iconName: 'Tray', tone: 'neutral' },
  Assigned: { iconName: 'User', tone: 'info' },
  InProgress: { iconName: 'Wrench', tone: 'warning' },
  Resolved: { iconName: 'Check', tone: 'success' },
  Reopened: { iconName: 'ArrowCounterClockwise', tone: 'accent' },
  Closed: { iconName: 'Checks', tone: 'neutral' },
} as const;

const knownCategoryAppearances = {
  newStreetLight: { iconName: 'Lightbulb', tone: 'warning' },
  newDrain: { iconName: 'Drop', tone: 'info' },
  newRoad: { iconName: 'RoadHorizon', tone: 'accent' },
  streetLightFault: { iconName: 'Lightbulb', tone: 'warning' },
  pothole: { iconName: 'RoadHorizon', tone: 'accent' },
  drainBlockage: { iconName: 'Waves', tone: 'info' },
  openManhole: { iconName: 'TrafficCone', tone: 'warning' },
  waterOutage: { iconName: 'DropSlash', tone: 'info' },
  waterLeak: { iconName: 'Drop', tone: 'info' },
  fallenTree: { iconName: 'Tree', tone: 'success' },
  mosquitoes: { iconName: 'Bug', tone: 'warning' },
  strayAnimals: { iconName: 'Dog', tone: 'accent' },
  garbageNotCollected: { iconName: 'Trash', tone: 'success' },
  encroachment: { iconName: 'Buildings', tone: 'accent' },
  otherIssue: { iconName: 'Megaphone', tone: 'primary' },
  garbageDump: { iconName: 'Trash', tone: 'success' },
  streetNotSwept: { iconName: 'Broom', tone: 'success' },
  deadAnimal: { iconName: 'PawPrint', tone: 'accent' },
  publicToiletDirty: { iconName: 'Toilet', tone: 'info' },
  otherSanitation: { iconName: 'Broom', tone: 'success' },
  binClearance: { iconName: 'Trash', tone: 'success' },
} as const;

type CategoryAppearance = (typeof knownCategoryAppearances)[keyof typeof knownCategoryAppearances];

export type StatusIconName = (typeof statusAppearances)[keyof typeof statusAppearances]['iconName'];
export type CategoryIconName = CategoryAppearance['iconName'];

const categoryAppearances = new Map<string, CategoryAppearance>(Object.entries(knownCategoryAppearances));

/** Categories are server data, so an unknown `categoryCode` gets the generic appearance. */
export function getCategoryAppearance(categoryCode: string): CategoryAppearance {
  return categoryAppearances.get(categoryCode) ?? knownCategoryAppearances.otherIssue;
}
