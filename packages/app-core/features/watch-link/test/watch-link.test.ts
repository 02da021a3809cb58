import { sampleLog, sampleProfile } from '../../../../../test/sample-log';
import { createListeners } from '../../records/domain/listeners';
import { createDevice } from '../../sync/test/device';
import { phoneStore } from '../data/phone-store';

const result = { ...sampleLog(1)[0], device: 'watch', avgHR: 151 };
const entitlement = { active: true, product: 'lifetime', checkedAt: '2027-01-06T10:00:00.000Z' };

async function pair() {
  jest.useFakeTimers();
  const [phone, watch] = [createDevice(), createDevice()];
  const [toPhone, toWatch] = [createListeners(), createListeners()];
  const radio = { drops: (_text) => false };
  const end = (out, back) => ({
    send: (text) => radio.drops(text) || out.notify(text),
    onMessage: back.subscribe,
  });
  const [onResult, keepEntitlement] = [jest.fn(), jest.fn()];
  await phone.profile.merge(sampleProfile({ todayPlan: result.planSnapshot }));
  phone.answerWatch(end(toWatch, toPhone), { readEntitlement: async () => entitlement, onResult });
  const store = phoneStore(end(toPhone, toWatch), keepEntitlement);

  async function sync() {
    const outcome = watch.sync(store).then(
      () => 'done',
      (error) => error.message,
    );
    await jest.advanceTimersByTimeAsync(10_000);
    return outcome;
  }
  return { phone, watch, radio, sync, onResult, keepEntitlement, toPhone };
}

test("the watch gets today's plan and the entitlement, whatever noise is on the link", async () => {
  const { watch, sync, keepEntitlement, toPhone } = await pair();
  ['', '{', '{"ask":"erase"}', undefined].forEach((noise) => toPhone.notify(noise));

  expect(await sync()).toBe('done');
  expect((await watch.profile.read()).todayPlan).toEqual(result.planSnapshot);
  expect(keepEntitlement).toHaveBeenCalledWith(entitlement);
});

test('a result waits on the watch until the phone has stored it', async () => {
  const { phone, watch, radio, sync, onResult } = await pair();
  await watch.log.save(result);

  radio.drops = () => true;
  expect(await sync()).toBe('The phone did not answer.');
  radio.drops = () => false;
  phone.killAfterWrites(0);
  expect(await sync()).toBe('The phone did not answer.');
  expect(onResult).not.toHaveBeenCalled();

  watch.restart();
  phone.killAfterWrites(Infinity);
  expect(await sync()).toBe('done');
  expect(await phone.entries()).toMatchObject([{ id: result.id, device: 'watch', avgHR: 151 }]);
  await sync();
  expect(onResult).toHaveBeenCalledTimes(1);
});

test('a result sent again after a lost reply does not undo a delete on the phone', async () => {
  const { phone, watch, radio, sync, onResult } = await pair();
  await watch.log.save(result);
  radio.drops = () => onResult.mock.calls.length > 0;
  expect(await sync()).toBe('The phone did not answer.');

  await phone.log.delete(result.id);
  radio.drops = () => false;
  expect(await sync()).toBe('done');
  expect(await phone.entries()).toMatchObject([{ id: result.id, deleted: true }]);
});
