import { buildTaxSummary, getTaxSummary } from '@civic/contract';
import { createCitizen, signInDemoUser } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots, replaceResponse } from '../support/appScreenshots';
import { dragLeft } from '../support/dragLeft';

const TWO_DAYS_MS = 48 * 3_600_000;
const SUMMARY_LOAD = { requestPattern: '/tax-accounts/summary', errorKey: 'tax.loadFailed' };

function getTaxDueCard(app) {
  return app.page.getByRole('button', { name: app.t('tax.taxDue') });
}

defineAppScreenshots('tax-accounts', async (app, capture) => {
  const { page } = app;
  await captureFirstLoad(app, capture, {
    ...SUMMARY_LOAD,
    user: await createCitizen(app.serverUrl),
    path: '/tax-accounts',
  });
  await app.getButton('common.retry').click();
  await capture('empty', app.getText('tax.emptyTitle'));
  await captureRefresh(app, capture);

  await app.getButton('tax.addAccount').click();
  await capture('add', app.getField('tax.assessmentNo'));
  await app.getField('tax.assessmentNo').fill('99999 99999');
  await app.getButton('tax.findAccount').click();
  await capture('not-found', app.getText('errors.assessmentNotFound'));
  await app.getField('tax.assessmentNo').fill('00719 42586');
  const outage = { status: 503, json: { error: { code: 'serviceUnavailable', message: '' } } };
  await page.route(`${app.serverUrl}/tax-accounts/lookup`, (route) => route.fulfill(outage), { times: 1 });
  await app.getButton('tax.findAccount').click();
  await capture('unavailable', app.getText('tax.systemUnavailable'));
  await app.getButton('tax.findAccount').click();
  await capture('confirm', app.getButton('tax.confirmSave'));
  await app.getButton('tax.confirmSave').click();

  const accountRow = page.getByRole('button', { name: `${app.t('tax.types.property')} 0071942586` });
  await capture('list', accountRow);
  await page.locator('[aria-hidden=true]', { hasText: app.t('tax.saved') }).waitFor({ state: 'attached' });
  await accountRow.click();
  await capture('arrears', app.getButton('tax.pay'));
  await app.getText('tax.amountDue', { amount: '₹24,849.75' }).evaluate((element) => element.scrollIntoView(false));
  await capture('arrears-table', app.getButton('tax.pay'));
  await app.getButton('common.back').click();

  await dragLeft(accountRow, 160);
  await capture('swipe', accountRow);
  await page.mouse.up();
  await capture('undo', app.getButton('tax.undo'));
});

defineAppScreenshots('tax-summary', async (app, capture) => {
  const { page } = app;
  await app.launch({ user: await signInDemoUser(app.serverUrl, 'citizen') });
  await capture('home', page.getByText('₹5,890'));
  await getTaxDueCard(app).click();
  await capture('current', app.getText('tax.allPaid'));
  await captureRefresh(app, capture);
  await page.getByRole('button', { name: '2045518830' }).click();
  await capture('bill', app.getButton('tax.pay'));
  await captureRefresh(app, capture, 'bill-refreshing');
  const axisTitle = app.getText('tax.financialYear').or(app.getText('tax.swipeForEarlierYears'));
  await axisTitle.evaluate((element) => element.scrollIntoView(false));
  await page.getByRole('radio').nth(2).click();
  await capture('bill-chart', app.getButton('tax.pay'));
  await app.getButton('common.back').click();
  await app.changeSetting('network', 'offline');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('offline', page.getByRole('alert'));
});

defineAppScreenshots('tax-advance', async (app, capture) => {
  const user = await signInDemoUser(app.serverUrl, 'citizen');
  const account = (await getTaxSummary(user.connection)).items.find(({ bill }) => bill.outstanding === 0);
  const latestLine = account.bill.lines.at(-1);
  const lines = account.bill.lines.with(-1, { ...latestLine, paid: latestLine.paid + 1250 });
  const summary = buildTaxSummary([{ ...account, bill: { ...account.bill, lines, outstanding: -1250 } }]);
  await captureFirstLoad(app, capture, { ...SUMMARY_LOAD, user, path: `/tax-bill/${account.id}` });

  await replaceResponse(app, SUMMARY_LOAD.requestPattern, summary);
  await app.getButton('common.retry').click();
  await capture('bill', app.getText('tax.paidInAdvance', { amount: '₹1,250' }));
});

defineAppScreenshots('tax-failures', async (app, capture) => {
  const { page } = app;
  const user = await signInDemoUser(app.serverUrl, 'citizen');
  await app.launch({ user, path: '/tax-bill/unknown' });
  await capture('unknown-account', app.getText('tax.accountMissingTitle'));

  await page.route(app.serverUrl + SUMMARY_LOAD.requestPattern, async (route) => {
    const [first, second, third] = (await (await route.fetch()).json()).items;
    const oldBill = { ...first.bill, fetchedAt: new Date(Date.now() - TWO_DAYS_MS) };
    const accounts = [
      { ...first, billStatus: 'unavailable', bill: oldBill },
      { ...second, billStatus: 'notFound', bill: null },
      third,
    ];
    await route.fulfill({ json: buildTaxSummary(accounts) });
  });
  await app.launch({ user });
  await capture('home-incomplete', app.getText('tax.incomplete'));
  await getTaxDueCard(app).click();
  await capture('incomplete', app.getText('tax.stale'));

  await captureFirstLoad(app, capture, { ...SUMMARY_LOAD, user, path: '/tax-summary' });
});
