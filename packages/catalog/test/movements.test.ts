import { describe, expect, it } from 'vitest';
import {
  benchmarkById,
  canDo,
  equipment,
  movementById,
  movements,
  planEquipment,
  skills,
} from '../src';

const allSkills = skills.map(({ id }) => id);
const possibleWith = (kit) =>
  movements
    .filter((movement) => canDo(movement, { equipment: kit, skills: allSkills }))
    .map(({ id }) => id);

describe('movements', () => {
  it('are 82, each with its own id, name, cues and fault', () => {
    for (const field of ['id', 'name', 'fault']) {
      expect(new Set(movements.map((movement) => movement[field])).size).toBe(82);
    }
    expect(new Set(movements.flatMap(({ cues }) => cues)).size).toBe(82 * 3);
  });

  it('need only equipment and skills that an athlete can tick', () => {
    expect(possibleWith(equipment.map(({ id }) => id))).toHaveLength(82);
  });

  it('count holds in seconds, and sleds, carries and travelling moves in metres', () => {
    const unitsOf = (...ids) => [...new Set(ids.map((id) => movementById(id).unit))];
    expect(unitsOf('plank', 'side-plank', 'hollow-hold', 'wall-sit')).toEqual(['seconds']);
    expect(
      unitsOf(
        'sled-push',
        'sled-pull',
        'farmers-carry',
        'sandbag-lunge',
        'handstand-walk',
        'broad-jump',
      ),
    ).toEqual(['meters']);
    expect(
      movements.filter(({ unit, secPerUnit }) => unit === 'seconds' && secPerUnit !== 1),
    ).toEqual([]);
  });

  it('are lighter for a novice and never lighter for an advanced athlete', () => {
    for (const { id, loadRx, implement } of movements) {
      expect(Boolean(loadRx), id).toBe(Boolean(implement));
      if (!loadRx) continue;
      expect(loadRx.novice, id).toBeLessThan(loadRx.intermediate);
      expect(loadRx.intermediate, id).toBeLessThanOrEqual(loadRx.advanced);
    }
  });

  it.each([
    ['knee-push-up', 'push-up'],
    ['ring-row', 'chest-to-bar-pull-up'],
    ['pull-up', 'chest-to-bar-pull-up'],
    ['hanging-knee-raise', 'toes-to-bar'],
    ['single-under', 'double-under'],
    ['burpee', 'burpee-box-jump-over'],
    ['power-clean', 'clean-and-jerk'],
  ])('pace %s quicker than the harder %s', (easier, harder) => {
    expect(movementById(easier).secPerUnit).toBeLessThan(movementById(harder).secPerUnit);
  });
});

describe('equipment', () => {
  it.each(equipment.map(({ id }) => id))('%s changes what can be done', (id) => {
    const others = equipment.filter((item) => item.id !== id).map((item) => item.id);
    const addsAlone = possibleWith([id]).length > possibleWith([]).length;
    expect(addsAlone || possibleWith(others).length < 82).toBe(true);
  });

  it('lets a stand-in open only the movements it names', () => {
    const bodyweight = possibleWith([]);
    expect(bodyweight).not.toContain('run');
    expect(possibleWith(['treadmill']).filter((id) => !bodyweight.includes(id))).toEqual(['run']);
  });

  it('does not let equipment replace a skill', () => {
    const kit = { equipment: ['jump-rope'], skills: [] };
    expect(canDo(movementById('double-under'), kit)).toBe(false);
    expect(canDo(movementById('single-under'), kit)).toBe(true);
  });

  it("lists a plan's stand-in only when the usual item is missing or excluded", () => {
    const { plan } = benchmarkById('nancy');
    const both = ['room-to-run', 'treadmill', 'barbell'];
    expect(planEquipment(plan, both)).toEqual(['room-to-run', 'barbell']);
    expect(planEquipment(plan, ['treadmill'])).toEqual(['treadmill', 'barbell']);
    expect(planEquipment({ ...plan, excludedEquipment: ['room-to-run'] }, both)).toEqual([
      'treadmill',
      'barbell',
    ]);
  });
});
