import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';

/**
 * What every `PaymentProvider` must do. `openRig` gives an adapter together with the people on its hosted pages:
 *
 * - `provider`, `baseUrl` and `close()`
 * - `onboard(url)`, `pay(url)`, `decline(url)` and `refund(url)`, which each give `{ callbacks, returnedTo }`:
 *   the callbacks that were sent, as `{ body, headers }`, and where the browser was sent afterwards
 * - `charged(url)`: the `{ total, currency }` that a checkout has taken, or null
 */
export function providerContract(name, openRig) {
  describe(`the provider contract: ${name}`, () => {
    let rig;
    let provider;
    let payoutAccountId;
    const returnUrl = () => `${rig.baseUrl}/back`;
    const onboardingUrl = (id) =>
      provider.onboardingUrl(id, { baseUrl: rig.baseUrl, returnUrl: returnUrl() });

    before(async () => {
      rig = await openRig();
      ({ provider } = rig);
      payoutAccountId = await provider.createPayoutAccount('office@example.com');
      await rig.onboard(await onboardingUrl(payoutAccountId));
    });
    after(() => rig.close());

    async function eventsOf({ callbacks }) {
      const events = await Promise.all(
        callbacks.map(({ body, headers }) => provider.readCallback(body, headers)),
      );
      assert.ok(!events.includes(null), 'A genuine callback was refused');
      return events.filter(({ type }) => type !== 'other');
    }
    const typesOf = async (outcome) => (await eventsOf(outcome)).map(({ type }) => type);

    const newRequest = () => ({
      paymentId: randomUUID(),
      payoutAccountId,
      total: 9200,
      currency: 'USD',
      baseUrl: rig.baseUrl,
      returnUrl: returnUrl(),
    });
    async function opened() {
      const request = newRequest();
      return { request, paymentId: request.paymentId, ...(await provider.openCheckout(request)) };
    }

    test('onboarding ends in a callback that names the account as active', async () => {
      const id = await provider.createPayoutAccount('accounts@example.com');
      assert.notEqual(id, payoutAccountId);
      await onboardingUrl(id);
      const outcome = await rig.onboard(await onboardingUrl(id));
      assert.deepEqual((await eventsOf(outcome)).at(-1), {
        type: 'payout',
        payoutAccountId: id,
        status: 'active',
      });
      assert.equal(outcome.returnedTo, returnUrl());
    });

    test('a checkout is on the declared origin and takes nothing by being opened', async () => {
      const { url, isOpen } = await opened();
      assert.equal(new URL(url).origin, new URL(provider.checkoutOrigin ?? rig.baseUrl).origin);
      assert.deepEqual([isOpen, await rig.charged(url)], [true, null]);
    });

    test('one payment id has one checkout, however many ask at once', async () => {
      const request = newRequest();
      const checkouts = await Promise.all([1, 2, 3, 4].map(() => provider.openCheckout(request)));
      assert.equal(new Set(checkouts.map(({ url }) => url)).size, 1);
      assert.notEqual((await opened()).url, checkouts[0].url);
    });

    test('paying takes the total once, reports it and returns the client', async () => {
      const { url, request, paymentId } = await opened();
      const outcome = await rig.pay(url);
      const [{ ref, ...event }] = await eventsOf(outcome);
      assert.deepEqual(event, { type: 'succeeded', paymentId });
      assert.match(ref, /\S/);
      assert.equal(outcome.returnedTo, returnUrl());

      for (const repeat of await eventsOf(await rig.pay(url))) assert.deepEqual(repeat, { ...event, ref });
      assert.deepEqual(await rig.charged(url), { total: 9200, currency: 'USD' });
      assert.equal((await provider.openCheckout(request)).isOpen, false);
    });

    test('a decline is reported as failed only if the checkout is closed for good', async () => {
      const { url, request, paymentId } = await opened();
      const types = await typesOf(await rig.decline(url));
      assert.deepEqual(types, (await provider.openCheckout(request)).isOpen ? [] : ['failed']);
      assert.equal(await provider.cancelCheckout(paymentId), true);
      await rig.pay(url);
      assert.equal(await rig.charged(url), null);
    });

    test('a cancelled checkout takes no money, and cancelling can be repeated', async () => {
      const { url, request, paymentId } = await opened();
      assert.equal(await provider.cancelCheckout(paymentId), true);
      assert.equal(await provider.cancelCheckout(paymentId), true);
      assert.ok(!(await typesOf(await rig.pay(url))).includes('succeeded'));
      assert.equal(await rig.charged(url), null);
      assert.equal((await provider.openCheckout(request)).isOpen, false);
    });

    test('a checkout that is cancelled before it is opened never opens', async () => {
      const request = newRequest();
      assert.equal(await provider.cancelCheckout(request.paymentId), true);
      assert.equal((await provider.openCheckout(request)).isOpen, false);
    });

    test('a paid checkout cannot be cancelled', async () => {
      const { url, paymentId } = await opened();
      await rig.pay(url);
      assert.equal(await provider.cancelCheckout(paymentId), false);
    });

    test('of a payment and a cancellation at once, exactly one wins', async () => {
      const { url, paymentId } = await opened();
      const [, cancelled] = await Promise.all([rig.pay(url), provider.cancelCheckout(paymentId)]);
      assert.equal(cancelled, (await rig.charged(url)) === null);
    });

    test('a refund names the payment that it undoes', async () => {
      const { url } = await opened();
      const [paid] = await eventsOf(await rig.pay(url));
      assert.deepEqual(await eventsOf(await rig.refund(url)), [{ ...paid, type: 'refunded' }]);
    });

    test('a callback that is altered, unsigned or empty reads as null', async () => {
      const { url, paymentId } = await opened();
      const { callbacks } = await rig.pay(url);
      const { body, headers } = callbacks.find((callback) => callback.body.includes(paymentId));
      const garbled = Object.fromEntries(Object.keys(headers).map((header) => [header, 'x']));
      for (const forged of [
        [body.replace(paymentId, randomUUID()), headers],
        [body, {}],
        [body, garbled],
        ['', headers],
      ])
        assert.equal(await provider.readCallback(...forged), null);
    });
  });
}
