import { getFixedT } from 'i18next';
import { buildMailUrl } from '../../src/features/contacts/contactDirectory';
import {
  buildGrievanceView,
  buildStreetLightingView,
  buildToiletFeedbackView,
  buildWifiView,
} from '../../src/features/dashboard/countViews';
import { buildEnvironmentView, buildRevenueView } from '../../src/features/dashboard/timeSeriesViews';
import { sortByRating } from '../../src/features/toilets/toiletRatings';
import '../../src/i18n/i18n';

const context = { t: getFixedT('en'), language: 'en', now: new Date('2027-01-08T04:00:00Z'), areas: [] };

function buildSeries(valuesByLabel) {
  return Object.entries(valuesByLabel).map(([label, value]) => ({ label, value }));
}

test.each([
  [{ '2026-11': 430_000_000, '2026-12': 482_000_000 }, '₹48.2 crore', 'Up 12% on November'],
  [{ '2026-11': 1_000_000, '2026-12': 750_000 }, '₹7.5 lakh', 'Down 25% on November'],
  [{ '2026-11': 0, '2026-12': 0 }, '₹0', undefined],
  [{ 'Third quarter': 500 }, '₹500', undefined],
])('revenue of %j shows %s and the change %s', (valuesByLabel, expectedFigure, expectedChange) => {
  const { figure, change } = buildRevenueView(buildSeries(valuesByLabel), context);

  expect([figure, change?.text]).toEqual([expectedFigure, expectedChange]);
});

test.each([
  [{ fixedOnTime: 6, fixedLate: 1, overdue: 1, open: 20, notFixed: 20 }, '75%', 'on time'],
  [{ open: 3 }, '3', 'received'],
])('grievances of %j show %s %s', (valuesByLabel, figure, qualifier) => {
  expect(buildGrievanceView(buildSeries(valuesByLabel), context)).toMatchObject({ figure, qualifier });
});

test('one faulty light keeps the figure below 100%', () => {
  expect(buildStreetLightingView(buildSeries({ working: 9_999, faulty: 1 }), context).figure).toBe('>99%');
});

test('toilet feedback shows the mean rating', () => {
  expect(buildToiletFeedbackView(buildSeries({ 5: 3, 1: 1 }), context).figure).toBe('4.0');
});

test.each([buildGrievanceView, buildToiletFeedbackView, buildWifiView, buildStreetLightingView])(
  '%p treats all zeros as no data',
  (buildView) => {
    expect(buildView(buildSeries({ open: 0, working: 0, 5: 0 }), context)).toBeNull();
  },
);

test("an earlier day's AQI is labelled with its date", () => {
  expect(buildEnvironmentView(buildSeries({ '2027-01-05': 86 }), context).qualifier).toBe('AQI on 5 Jan');
});

test('a day without readings is a gap in the environment chart', () => {
  const { points } = buildEnvironmentView(buildSeries({ '2027-01-06': 70, '2027-01-08': 86 }), context);

  expect(points.map(({ value }) => value)).toEqual([70, null, 86]);
});

test('toilets sort by average, then by count, with unrated ones last', () => {
  const ratings = {
    low: { averageRating: 2, ratingCount: 50 },
    highOnce: { averageRating: 4.5, ratingCount: 2 },
    highOften: { averageRating: 4.5, ratingCount: 30 },
  };
  const toilets = ['unrated', ...Object.keys(ratings)].map((id) => ({ id }));

  expect(sortByRating(toilets, ratings).map(({ id }) => id)).toEqual(['highOften', 'highOnce', 'low', 'unrated']);
});

test("a contact's address cannot add a mail header", () => {
  expect(buildMailUrl('office@example.org?bcc=x')).toBe('mailto:office@example.org%3Fbcc%3Dx');
});
