import { METRIC_KEYS } from '@civic/contract';
import { createCitizen } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots, replaceResponse } from '../support/appScreenshots';

const EMPTY_PAGE = { items: [], nextCursor: null };

defineAppScreenshots('nearby', async (app, capture) => {
  const { page, t } = app;
  const user = await createCitizen(app.serverUrl);
  const nearestRow = page.getByRole('button', { name: t('nearby.nearest') });
  const positionDot = app.getButton('nearby.ownPosition');
  await app.launch({ user, path: '/nearby' });
  await nearestRow.waitFor();
  await capture('wifi', positionDot);
  await captureRefresh(app, capture);
  await app.getButton('location.zoomOut').click();
  await app.getButton('location.zoomOut').click();
  await capture('clusters', positionDot);

  await app.getByRole('radio', 'nearby.segments.places').click();
  await capture('places', page.getByText(/MVP Colony bus station|ఎంవీపీ కాలనీ బస్ స్టేషన్/));
  await app.getByRole('radio', 'nearby.placeFilters.toilet').click();
  await page.getByText(/MVP Colony park toilet|ఎంవీపీ కాలనీ పార్కు టాయిలెట్/).click();
  await capture('toilet-selected', app.getButton('toilets.rate'));

  await app.getByRole('radio', 'nearby.segments.callbox').click();
  await nearestRow.waitFor();
  await app.changeSetting('network', 'offline');
  await app.getButton('nearby.hideMap').click();
  await capture('list-offline', page.getByRole('alert'));

  await captureFirstLoad(app, capture, {
    user,
    path: '/nearby',
    requestPattern: '/pois/catalog?kind=wifi',
    errorKey: 'nearby.loadFailed',
  });

  const distantHotspot = { id: '1', kind: 'wifi', name: 'Bheemili park', lat: 17.89, lng: 83.44, details: '' };
  await replaceResponse(app, '/pois/catalog?kind=wifi', { version: '1', items: [distantHotspot] });
  await app.launch({ user, path: '/nearby', settings: { location: 'blocked' } });
  await capture('empty-blocked', app.getText('nearby.empty'));
});

defineAppScreenshots('air-quality', async (app, capture) => {
  const { page, t } = app;
  const user = await createCitizen(app.serverUrl);
  const statCard = page.getByRole('button', { name: new RegExp(`${t('airQuality.title')} \\d`) });
  await app.launch({ user });
  await capture('home', statCard);
  await statCard.click();
  await capture('reading', app.getText('airQuality.pollutants'));
  await captureRefresh(app, capture);
  await app.getButton('airQuality.showFigures').scrollIntoViewIfNeeded();
  await page.getByRole('slider').click();
  await capture('trend', page.getByRole('slider'));
  await app.getButton('airQuality.showFigures').click();
  await app.getButton('airQuality.hideFigures').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('figures', app.getButton('airQuality.hideFigures'));
  await app.changeSetting('network', 'offline');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('offline', page.getByRole('alert'));

  const pendurthiUser = await createCitizen(app.serverUrl, { areaId: 'pendurthi' });
  await app.launch({ user: pendurthiUser, path: '/air-quality', settings: { location: 'denied' } });
  await capture('stale', app.getText('airQuality.staleSensor'));

  await captureFirstLoad(app, capture, {
    user,
    path: '/air-quality',
    requestPattern: '/air-quality/sensors',
    errorKey: 'airQuality.loadFailed',
  });

  await replaceResponse(app, '/air-quality/sensors', EMPTY_PAGE);
  await app.getButton('common.retry').click();
  await capture('empty', app.getText('airQuality.noSensors'));
});

defineAppScreenshots('dashboard', async (app, capture) => {
  const { page, t } = app;
  const user = await createCitizen(app.serverUrl);
  await app.launch({ user, path: '/dashboard' });
  await capture('cards', app.getText('dashboard.revenue.title'));
  await captureRefresh(app, capture);
  for (const metricKey of METRIC_KEYS) {
    await page.getByRole('button', { name: t(`dashboard.${metricKey}.title`) }).click();
    await capture(metricKey, page.getByRole('slider').or(page.getByRole('radio')));
    await app.getButton('common.back').click();
  }
  await app.changeSetting('network', 'offline');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('offline', page.getByRole('alert'));

  await captureFirstLoad(app, capture, {
    user,
    path: '/dashboard',
    requestPattern: '/dashboard',
    errorKey: 'dashboard.loadFailed',
  });

  const items = METRIC_KEYS.map((key) => ({ key, series: [], updatedAt: null }));
  await replaceResponse(app, '/dashboard', { items, nextCursor: null });
  await app.getButton('common.retry').click();
  await capture('empty', app.getText('dashboard.noData'));
  await app.launch({ user, path: '/metric/revenue' });
  await capture('metric-empty', app.getText('dashboard.noDataMessage'));
  await captureRefresh(app, capture, 'metric-refreshing');
});

defineAppScreenshots('toilets', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  const requestPattern = '/pois/catalog?kind=toilet';
  await app.launch({ user, path: '/toilets' });
  await capture('list', app.getButton('toilets.rate'));
  await captureRefresh(app, capture);
  await app.getButton('toilets.rate').first().click();
  await app.getByRole('radio', 'rating.starCount', { count: 4 }).click();
  await capture('rating', app.getButton('toilets.submit'));
  await app.changeSetting('network', 'offline');
  await app.getButton('toilets.submit').click();
  await capture('rating-offline', app.getText('errors.networkError'));
  await app.changeSetting('network', 'online');
  await app.getButton('toilets.submit').click();
  await capture('rated', app.getText('rating.thanks'));

  await captureFirstLoad(app, capture, { user, path: '/toilets', requestPattern, errorKey: 'toilets.loadFailed' });

  await replaceResponse(app, requestPattern, { version: '1', items: [] });
  await app.getButton('common.retry').click();
  await capture('empty', app.getText('toilets.emptyTitle'));
});

defineAppScreenshots('contacts', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  await app.launch({ user, path: '/contacts' });
  await capture('list', app.page.getByText(/Administration|పరిపాలన/));
  await captureRefresh(app, capture);
  await app.changeSetting('network', 'offline');
  await capture('offline', app.page.getByRole('alert'));
  await app.changeSetting('network', 'online');
  await app.getField('contacts.search').fill('airport');
  await capture('no-match', app.getText('contacts.noMatchTitle'));

  await captureFirstLoad(app, capture, {
    user,
    path: '/contacts',
    requestPattern: '/contacts',
    errorKey: 'contacts.loadFailed',
  });

  await replaceResponse(app, '/contacts', EMPTY_PAGE);
  await app.getButton('common.retry').click();
  await capture('empty', app.getText('contacts.emptyTitle'));
});
