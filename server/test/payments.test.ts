import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { and, eq, inArray } from 'drizzle-orm';

import { DAY_MS } from '@/core/limits';
import { sandboxCheckouts } from '../src/database/schema';
import { createCallbacks } from '../src/payments/sandbox/callbacks';
import { deleted, edited } from './support/changes';
import { postForm, signIn } from './support/client';
import { payableJob, publish, publishedJob, pulled, startWithCallbacks, visit } from './support/portal';
import { startStandIn } from './support/standIn';

let server;
before(async () => (server = await startWithCallbacks()));
beforeEach(() => (server.switches.clockAhead = 0));
after(() => server.close());

const submit = (link, fields = {}) => postForm(`${link.url}/pay`, { shown: '8000 USD', ...fields });
const press = (checkout, action) => postForm(checkout, { action });
const pageOf = async ({ url }) => (await visit(url)).html;
const totalAt = async (checkout) => /class="amount">(.*?)</.exec((await visit(checkout)).html)[1];

async function checkOut(link, fields) {
  const response = await submit(link, fields);
  assert.equal(response.status, 303, await response.text());
  return response.headers.get('location');
}

async function assertRefused(link, fields, status, words) {
  const response = await submit(link, fields);
  assert.equal(response.status, status, JSON.stringify(fields));
  assert.match(await response.text(), words);
}

/** The totals that the provider's own books show as taken through these links. */
async function charged(...links) {
  const returnUrls = links.map(({ url }) => url);
  const rows = await server.backend.db
    .select()
    .from(sandboxCheckouts)
    .where(and(inArray(sandboxCheckouts.returnUrl, returnUrls), eq(sandboxCheckouts.state, 'paid')));
  return rows.map(({ total }) => total);
}

/** What a device sees: the job's status, then each payment as `[status, amount, tip, flag]`. */
async function paymentState(client) {
  const payments = (await pulled(client, 'payment')).sort((a, b) => a.createdAt - b.createdAt);
  const [job] = await pulled(client, 'job');
  return [
    job.status,
    ...payments.map(({ status, amount, tipAmount, flag }) => [status, amount, tipAmount, flag]),
  ];
}
const paidOnce = (tip = 0) => ['paid', ['succeeded', 8000, tip, null]];

/** Pays at a new checkout, and gives the callback, which has not arrived. */
async function payWithHeldCallback(link, fields) {
  const checkout = await checkOut(link, fields);
  const [event] = await server.hold(() => press(checkout, 'pay'));
  return { checkout, event };
}

test('onboarding goes from none through pending to active, and only then can a client pay', async () => {
  const { client, link } = await publishedJob(server);
  const status = async () => (await client.succeed('GET', '/payments/status')).status;
  assert.equal(await status(), 'none');
  const [{ url }, again] = await Promise.all(
    [1, 2].map(() => client.succeed('POST', '/payments/onboarding', {})),
  );
  assert.deepEqual([await status(), again.url], ['pending', url]);
  assert.doesNotMatch(await pageOf(link), /Pay by Card|Add Tip/);
  await assertRefused(link, {}, 409, /cannot be paid by card/);

  const done = (await postForm(url, {})).headers.get('location');
  assert.equal(await status(), 'active');
  assert.match(await pageOf(link), /Add Tip[^]*Pay by Card/);
  assert.doesNotMatch(await pageOf(link), / checked/);
  for (const address of [url, done, link.url, await checkOut(link), `${server.url}/sandbox/checkout/none`])
    assert.match((await visit(address)).html, /No money moves/);
  assert.equal((await (await signIn(server)).call('POST', '/payments/onboarding', {})).status, 402);
});

test('80.00 with a 15 % tip is recorded, and the receipt replaces all that asks for money', async () => {
  const { client, link } = await payableJob(server, { profile: { paymentInstructions: 'Pay in 7 days' } });
  const checkout = await checkOut(link, { tip: '15' });
  assert.doesNotMatch((await visit(checkout)).html, /<input/);
  assert.deepEqual(await paymentState(client), ['shared']);
  assert.equal((await press(checkout, 'pay')).headers.get('location'), link.url);
  assert.deepEqual([await paymentState(client), await charged(link)], [paidOnce(1200), [9200]]);
  assert.equal((await pulled(client, 'job'))[0].amountDue, 8000);
  assert.match(await pageOf(link), /Receipt[^]*\$80\.00[^]*\$12\.00[^]*\$92\.00/);
  assert.doesNotMatch(await pageOf(link), /Amount due|Pay in 7 days|<form/);
  await assertRefused(link, {}, 409, /Receipt/);
});

test('a double tap, on the portal and on the checkout, charges once', async () => {
  const { client, link } = await payableJob(server);
  const checkouts = await Promise.all([1, 2, 3, 4, 5].map(() => checkOut(link, { tip: '10' })));
  assert.equal(new Set(checkouts).size, 1);
  await Promise.all(checkouts.map((checkout) => press(checkout, 'pay')));
  assert.deepEqual([await paymentState(client), await charged(link)], [paidOnce(800), [8800]]);
});

test('a second tab with another tip cancels the first tab’s checkout', async () => {
  const { client, link } = await payableJob(server);
  const [first, second] = [await checkOut(link, { tip: '10' }), await checkOut(link, { tip: '20' })];
  assert.match(await (await press(first, 'pay')).text(), /cancelled/);
  await press(second, 'pay');
  assert.deepEqual([await paymentState(client), await charged(link)], [paidOnce(1600), [9600]]);
});

test('tabs that race with different tips charge once', async () => {
  for (let round = 0; round < 3; round++) {
    const { client, link } = await payableJob(server);
    const tab = async (tip) => {
      const { status, headers } = await submit(link, { tip });
      assert.ok([303, 409].includes(status));
      if (status === 303) await press(headers.get('location'), 'pay');
    };
    await Promise.all(['none', '10', '15', '20'].map(tab));
    await tab('none');
    const [total, ...more] = await charged(link);
    assert.deepEqual([await paymentState(client), more], [paidOnce(total - 8000), []]);
  }
});

test('two links to one job charge once', async () => {
  const published = await payableJob(server);
  const { client, link } = published;
  const first = await checkOut(link);
  await client.succeed('DELETE', `/portal-links/${link.id}`);
  const newLink = await publish(client, published);
  const second = await checkOut(newLink);
  await Promise.all([press(first, 'pay'), press(second, 'pay')]);
  assert.deepEqual(
    [await paymentState(client), await charged(link), await charged(newLink)],
    [paidOnce(), [], [8000]],
  );
});

test('a decline and an abandoned checkout leave the job payable', async () => {
  const { client, link } = await payableJob(server);
  assert.match(await (await press(await checkOut(link), 'decline')).text(), /declined/);
  const abandoned = await checkOut(link);
  assert.deepEqual(await paymentState(client), ['shared']);
  assert.equal(await checkOut(link), abandoned);
  await press(abandoned, 'pay');
  assert.deepEqual(await paymentState(client), paidOnce());
});

test('while the provider cannot be reached, no second checkout opens', async (t) => {
  const { client, link } = await payableJob(server);
  const first = await checkOut(link);
  server.app.log.level = 'silent';
  t.after(() => (server.app.log.level = server.backend.config.logLevel));
  t.mock.method(server.backend.provider, 'cancelCheckout', () => Promise.reject(new Error('Unreachable')));
  await assertRefused(link, { tip: '10' }, 500, /Try again[^]*Pay by Card/);
  await press(first, 'pay');
  assert.deepEqual([await paymentState(client), await charged(link)], [paidOnce(), [8000]]);
});

test('a changed amount or currency, or a deletion, cancels the open checkout', async () => {
  for (const change of [
    (job) => edited(job, { amountDue: 9000 }),
    (job) => edited(job, { currency: 'EUR' }),
    deleted,
  ]) {
    const { client, link, job } = await payableJob(server);
    const checkout = await checkOut(link);
    await client.push(change(job));
    await press(checkout, 'pay');
    assert.doesNotMatch(await pageOf(link), /Pay by Card/);
    assert.notEqual((await submit(link)).status, 303);
    assert.deepEqual([await paymentState(client), await charged(link)], [['shared'], []]);
  }
});

test('another edit leaves the checkout open', async () => {
  const { client, link, job } = await payableJob(server);
  const checkout = await checkOut(link);
  await client.push(edited(job, { notes: 'Gate code changed' }));
  await press(checkout, 'pay');
  assert.deepEqual(await paymentState(client), paidOnce());
});

test('money taken while the amount changed makes the job Paid at that amount, with a flag', async () => {
  const { client, link, job } = await payableJob(server);
  const { event } = await payWithHeldCallback(link);
  await client.push(edited(job, { amountDue: 9000 }));
  await server.deliver(event);
  assert.deepEqual(await paymentState(client), ['paid', ['succeeded', 8000, 0, 'amountChanged']]);
  assert.equal((await pulled(client, 'job'))[0].amountDue, 8000);
});

test('a blank or zero amount cannot be paid', async () => {
  for (const amountDue of [null, 0]) {
    const { link } = await payableJob(server, { job: { amountDue } });
    assert.doesNotMatch(await pageOf(link), /Pay by Card/);
    assert.equal((await submit(link, { shown: `${amountDue} USD` })).status, 409);
  }
});

test('an altered form changes nothing that is charged', async () => {
  const { link } = await payableJob(server);
  for (const shown of ['1 USD', '8000 EUR', ''])
    await assertRefused(link, { shown }, 409, /amount has changed/);
  for (const tip of ['5', '-10', '15.0']) await assertRefused(link, { tip }, 400, /Choose one of the tips/);
  assert.equal((await postForm(`${link.url}/pay`, 'shown=8000+USD&tip=10&tip=20')).status, 400);
  const extras = { amount: '1', total: '1', tipAmount: '-7999', currency: 'EUR', returnUrl: '/elsewhere' };
  assert.equal((await press(await checkOut(link, extras), 'pay')).headers.get('location'), link.url);
  assert.deepEqual(await charged(link), [8000]);
});

test('percentages round half up, and the page shows what is charged', async () => {
  const { link } = await payableJob(server, { job: { amountDue: 1005 } });
  assert.match(await pageOf(link), /\$1\.01[^]*\$1\.51[^]*\$2\.01/);
  for (const [tip, total] of Object.entries({ 10: '$11.06', 15: '$11.56', 20: '$12.06' }))
    assert.equal(await totalAt(await checkOut(link, { shown: '1005 USD', tip })), total);
});

test('a custom tip runs from zero to the amount due, and a refused one stays in its field', async () => {
  const { link } = await payableJob(server);
  for (const [tip, customTip, total] of [
    ['custom', '0', '$80.00'],
    ['custom', '7,5', '$87.50'],
    ['custom', '80', '$160.00'],
    ['', '3', '$83.00'],
    ['10', 'left over', '$88.00'],
    ['none', '5', '$80.00'],
  ])
    assert.equal(await totalAt(await checkOut(link, { tip, customTip })), total);
  for (const customTip of ['80.01', '-5', '1e3', '1.005', 'five'])
    await assertRefused(
      link,
      { tip: 'custom', customTip },
      400,
      new RegExp(`role="alert"[^]*"custom" checked[^]*value="${customTip}"`),
    );
  assert.equal((await visit(`${link.url}/pay`)).headers.get('location'), link.url);
});

test('with Tips off, the page offers none and the server takes none', async () => {
  const { client, link } = await payableJob(server);
  assert.equal((await client.succeed('PUT', '/payments/tips', { tipsEnabled: false })).tipsEnabled, false);
  assert.doesNotMatch(await pageOf(link), /Add Tip/);
  for (const fields of [{ tip: '15' }, { tip: 'custom', customTip: '1' }])
    await assertRefused(link, fields, 409, /Tips are turned off/);
  assert.equal(await totalAt(await checkOut(link)), '$80.00');
});

test('only a callback with the provider’s signature marks success', async () => {
  const { client, link } = await payableJob(server);
  const { event } = await payWithHeldCallback(link);
  const { body } = server.signed(event);
  const forgeries = [
    {},
    { body },
    createCallbacks().signed(event),
    { ...server.signed({ ...event, type: 'failed' }), body },
  ];
  for (const forgery of forgeries)
    assert.equal(
      (await visit(`${server.url}/payments/callback`, { method: 'POST', ...forgery })).status,
      400,
    );
  assert.deepEqual(await paymentState(client), ['shared']);
  assert.doesNotMatch(await pageOf(link), /Receipt/);
});

test('a genuine callback about something else is acknowledged and changes nothing', async () => {
  const { client } = await payableJob(server);
  await server.deliver({ type: 'other' });
  for (const paymentId of [randomUUID(), 'not-ours'])
    await server.deliver({ type: 'succeeded', paymentId, ref: 'a' });
  assert.deepEqual(await paymentState(client), ['shared']);
});

test('until a late callback comes the client cannot pay again, and repeats of it change nothing', async () => {
  const { client, link } = await payableJob(server);
  const { event } = await payWithHeldCallback(link);
  for (const tip of ['', '10']) await assertRefused(link, { tip }, 409, /already on its way/);
  await Promise.all([1, 2, 3].map(() => server.deliver(event)));
  const records = await client.pullAll();
  await server.deliver(event);
  assert.deepEqual(await client.pullAll(), records);
  assert.deepEqual([await paymentState(client), await charged(link)], [paidOnce(), [8000]]);
});

test('callbacks end in the same state in any order', async () => {
  const refunded = ['shared', ['refunded', 8000, 0, null]];
  for (const [order, expected] of [
    ['succeeded failed', paidOnce()],
    ['failed succeeded', paidOnce()],
    ['refunded succeeded', refunded],
    ['succeeded refunded succeeded failed', refunded],
  ]) {
    const { client, link } = await payableJob(server);
    const { event } = await payWithHeldCallback(link);
    for (const type of order.split(' ')) await server.deliver({ ...event, type });
    assert.deepEqual(await paymentState(client), expected, order);
  }
});

test('money is recorded after a revocation, a deletion or a lapse', async () => {
  for (const end of [
    ({ client, link }) => client.succeed('DELETE', `/portal-links/${link.id}`),
    ({ client, job }) => client.push(deleted(job)),
    () => (server.switches.clockAhead = 32 * DAY_MS),
  ]) {
    const published = await payableJob(server);
    const { event } = await payWithHeldCallback(published.link);
    await end(published);
    await server.deliver(event);
    assert.deepEqual(await paymentState(published.client), paidOnce());
    assert.equal((await visit(published.link.url)).status, 404);
  }
});

test('a success that follows its own failure cancels the checkout opened in between', async () => {
  const { client, link } = await payableJob(server);
  const { event } = await payWithHeldCallback(link);
  await server.deliver({ ...event, type: 'failed' });
  const second = await checkOut(link);
  await server.deliver(event);
  await press(second, 'pay');
  assert.deepEqual([await paymentState(client), await charged(link)], [paidOnce(), [8000]]);
});

test('a second success is flagged until either payment is refunded', async () => {
  for (const refundedAt of [0, 1]) {
    const { client, link } = await payableJob(server);
    const first = await payWithHeldCallback(link);
    await server.deliver({ ...first.event, type: 'failed' });
    const both = [first, await payWithHeldCallback(link)];
    for (const { event } of both) await server.deliver(event);
    assert.deepEqual(await paymentState(client), [...paidOnce(), ['succeeded', 8000, 0, 'paidTwice']]);
    assert.ok((await pageOf(link)).includes(first.event.ref));

    await press(both[refundedAt].checkout, 'refund');
    const payments = [0, 1].map((at) => [at === refundedAt ? 'refunded' : 'succeeded', 8000, 0, null]);
    assert.deepEqual(await paymentState(client), ['paid', ...payments]);
  }
});

test('a stale device cannot undo Paid or change the amount, and keeps its other edits', async () => {
  const { client, link, job } = await payableJob(server);
  await press(await checkOut(link), 'pay');
  const stale = await signIn(server, client.email);
  const [{ record }] = await stale.push(
    edited(job, { notes: 'Offline', amountDue: 1, currency: 'EUR', status: 'draft' }),
  );
  assert.deepEqual(record.data, { ...job.data, notes: 'Offline', status: 'paid' });
  assert.deepEqual(await paymentState(client), paidOnce());
});

test('a refund returns the job to Shared, which no device can turn back, and it can be paid again', async () => {
  const { client, link, job } = await payableJob(server);
  const checkout = await checkOut(link);
  for (const action of ['pay', 'refund']) await press(checkout, action);
  await client.push(edited(job, { notes: 'Offline', status: 'paid' }));
  const refund = ['refunded', 8000, 0, null];
  assert.deepEqual(await paymentState(client), ['shared', refund]);
  await press(await checkOut(link), 'pay');
  assert.deepEqual(await paymentState(client), ['paid', refund, paidOnce()[1]]);
});

test('with no provider, payout status is none and nothing can be paid', async (t) => {
  const bare = await startStandIn({ adjust: (backend) => (backend.provider = null) });
  t.after(bare.close);
  const { client, link } = await publishedJob(bare);
  assert.deepEqual(await client.succeed('GET', '/payments/status'), {
    status: 'none',
    tipsEnabled: true,
    available: false,
  });
  await assert.rejects(
    client.succeed('POST', '/payments/onboarding', {}),
    /409 This server has no payment provider/,
  );
  assert.doesNotMatch(await pageOf(link), /Pay by Card/);
  await assertRefused(link, {}, 409, /cannot be paid by card/);
  assert.equal((await postForm(`${bare.url}/payments/callback`, {})).status, 404);
});

test('the pay form has a hundredth of the limit on requests', async (t) => {
  const strict = await startStandIn({ env: { REQUESTS_PER_MINUTE: '200' } });
  t.after(strict.close);
  const { link } = await payableJob(strict);
  for (const status of [303, 303, 429]) assert.equal((await submit(link)).status, status);
  assert.equal((await visit(link.url)).status, 200);
});
