import fc from 'fast-check';
import { sampleLog } from '../../../../../test/sample-log';
import { createDevice } from './device';

const START_MS = Date.parse('2027-01-06T10:00:00Z');
const samples = sampleLog(8);

const device = fc.nat(2);
const step = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), device, pick: fc.nat(999), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step(3, 'add'),
    step(5, 'edit'),
    step(1, 'remove'),
    step(2, 'editProfile'),
    step(8, 'sync'),
    step(2, 'syncAndDie', { writes: fc.nat(3) }),
    step(5, 'deliver', { share: fc.constantFrom(0, 0.5, 1, 1) }),
    step(2, 'setNetwork', { network: fc.constantFrom('up', 'up', 'down', 'cutsWrites') }),
    step(1, 'restart'),
    step(1, 'setClock', { skewMs: fc.constantFrom(0, -3_600_000, 86_400_000, -1) }),
  ),
  { minLength: 60, maxLength: 120 },
);

/** Each device sees its own copy of the folder, which the drive fills late and in parts. */
function createWorld() {
  const drive = new Map<string, string>();
  const devices = [0, 1, 2].map(() => {
    const copy = new Map<string, string>();
    const state = { app: createDevice(), copy, network: 'up', skewMs: 0 };
    const reach = () => {
      if (state.network === 'down') throw new Error('Out of reach');
    };
    const folder = {
      list: async () => (reach(), [...copy.keys()]),
      read: async (name) => copy.get(name),
      async write(name, text) {
        reach();
        if (drive.has(name)) throw new Error(`${name} was rewritten`);
        const written = state.network === 'cutsWrites' ? text.slice(0, text.length / 2) : text;
        drive.set(name, written);
        copy.set(name, written);
        if (written !== text) throw new Error('Cut off');
      },
    };
    return Object.assign(state, { sync: () => state.app.syncFolder(folder) });
  });
  return { drive, devices, versions: [] };
}

async function play(world, { type, device: index, pick, ...fields }, turn) {
  const here = world.devices[index];
  const { app } = here;
  jest.setSystemTime(START_MS + turn * 1000 + here.skewMs);
  const live = (await app.entries()).filter((entry) => !entry.deleted);
  const picked = live[pick % live.length];

  async function change(id, write) {
    await write();
    world.versions.push((await app.entries()).find((entry) => entry.id === id));
  }

  const actions = {
    add: () => change(`e${turn}`, () => app.log.save({ ...samples[pick % 8], id: `e${turn}` })),
    edit: () => picked && change(picked.id, () => app.log.save({ ...picked, notes: `n${turn}` })),
    remove: () => picked && change(picked.id, () => app.log.delete(picked.id)),
    editProfile: () =>
      app.profile.edit(pick % 2 ? { skills: [`s${turn}`] } : { defaultBudgetMin: 5 + (turn % 50) }),
    sync: () => here.sync().catch((error) => expect(error.message).toMatch(/reach|Cut off/)),
    async syncAndDie() {
      app.killAfterWrites(fields.writes);
      await here.sync().catch(() => {});
      app.restart();
    },
    deliver() {
      const late = [...world.drive].filter(([name, text]) => here.copy.get(name) !== text);
      for (const [name, text] of late.filter((_, file) => (pick >> (file % 10)) & 1)) {
        here.copy.set(name, text.slice(0, text.length * fields.share));
      }
    },
    setNetwork: () => (here.network = fields.network),
    restart: app.restart,
    setClock: () => (here.skewMs = fields.skewMs),
  };
  await actions[type]();
}

async function settle({ drive, devices }) {
  for (const here of devices) {
    here.network = 'up';
    drive.forEach((text, name) => here.copy.set(name, text));
    await here.sync();
  }
}

/** The rule, written apart from the app's: the later, then a delete, then the greater content. */
const rank = ({ updatedAt, deleted, notes }) => `${updatedAt} ${Number(deleted)} ${notes}`;

test('three devices always converge on the latest version of every entry', async () => {
  jest.useFakeTimers({ now: START_MS });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const world = createWorld();
      for (const { app } of world.devices) await app.profile.create({});
      for (const [turn, action] of script.entries()) await play(world, action, turn);
      await settle(world);
      await settle(world);

      const winners = new Map();
      for (const version of world.versions) {
        const best = winners.get(version.id);
        if (!best || rank(version) > rank(best)) winners.set(version.id, version);
      }
      const [first] = world.devices;
      for (const { app } of world.devices) {
        const entries = await app.entries();
        expect(new Map(entries.map((entry) => [entry.id, rank(entry)]))).toEqual(
          new Map([...winners].map(([id, entry]) => [id, rank(entry)])),
        );
        expect(await app.profile.read()).toEqual(await first.app.profile.read());
      }

      const fileCount = world.drive.size;
      await settle(world);
      expect(world.drive.size).toBe(fileCount);
    }),
    { numRuns: 25 },
  );
});
