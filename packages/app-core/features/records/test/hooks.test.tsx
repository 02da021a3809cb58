import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { benchmarkById } from '@workout-timer/catalog';
import { sampleLog } from '../../../../../test/sample-log';
import { createQueryClient } from '../../../lib/query-client';
import { logRepository } from '../data/log-repository';
import { profileRepository } from '../data/profile-repository';
import { useActivity, useDeleteEntry, useLoadTrend, useLog, useSaveEntry } from '../hooks/use-log';
import { useProfile, useUpdateProfile } from '../hooks/use-profile';
import { useDeleteSavedPlan, useSavedPlans, useSavePlan } from '../hooks/use-saved-plans';
import { UnreadableNotice } from '../ui/unreadable-notice';
import { disk, inShard } from './disk';

beforeEach(() => disk.reset());

function launch() {
  const client = createQueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  return { wrapper };
}

const eventually = (check) => waitFor(check, { timeout: 20_000 });
const useLogHooks = () => ({ log: useLog().data, save: useSaveEntry(), remove: useDeleteEntry() });

test('a save shows in the list without the log being read again', async () => {
  const log = sampleLog(301);
  const latest = log.pop();
  await logRepository.merge(log);
  const { result } = renderHook(useLogHooks, launch());
  await eventually(() => expect(result.current.log).toHaveLength(300));
  const readsBefore = disk.readCount();

  await act(() => result.current.save.mutateAsync(latest));

  await eventually(() => expect(result.current.log[0].id).toBe(latest.id));
  expect(disk.readCount() - readsBefore).toBe(1);
});

test('a save made while the log loads is not missed', async () => {
  await logRepository.merge(sampleLog(300));
  const [[firstKey]] = Object.entries(await disk.contents());
  const [entry] = inShard(firstKey, sampleLog(1));
  disk.repair();
  const { result } = renderHook(useLogHooks, launch());

  await act(async () => {
    while (disk.readCount() < 2) await Promise.resolve();
    await logRepository.save(entry);
    expect(disk.readCount()).toBeLessThan(20);
  });

  await eventually(() => expect(result.current.log).toHaveLength(301));
});

test('deleting a PR moves the flag, and stamps no other entry', async () => {
  const results = sampleLog(3).map((entry, index) => ({
    ...entry,
    benchmarkId: 'fran',
    rx: true,
    scoreTimeSec: [300, 270, 285][index],
  }));
  await logRepository.merge(results);
  const { result } = renderHook(useLogHooks, launch());
  const records = () => result.current.log?.filter((entry) => entry.isPR);
  await eventually(() => expect(records()).toEqual([{ ...results[1], isPR: true }]));

  await act(() => result.current.remove.mutateAsync(results[1].id));

  await eventually(() => expect(records()).toEqual([{ ...results[2], isPR: true }]));
});

test('the streak and the journal follow an entry that is moved to another day', async () => {
  const loads = [{ movementId: 'thruster', loadKg: 43 }];
  const [entry] = sampleLog(1, { lastDay: '2027-01-02' });
  await logRepository.merge([{ ...entry, loads }]);
  const { result } = renderHook(
    () => [useActivity('2027-01-06')?.streak, useLoadTrend('thruster').data],
    launch(),
  );
  await eventually(() => expect(result.current).toEqual([0, [{ day: '2027-01-02', loadKg: 43 }]]));

  await act(() => logRepository.save({ ...entry, loads, localDate: '2027-01-05' }));

  await eventually(() => expect(result.current).toEqual([1, [{ day: '2027-01-05', loadKg: 43 }]]));
});

test('a plan saved twice is listed once, and a deleted one not at all', async () => {
  const [fran, cindy] = ['fran', 'cindy'].map((id) => benchmarkById(id).plan);
  const { result } = renderHook(
    () => ({ plans: useSavedPlans().data, save: useSavePlan(), remove: useDeleteSavedPlan() }),
    launch(),
  );
  for (const plan of [fran, fran, cindy]) await act(() => result.current.save.mutateAsync(plan));
  await act(() => result.current.remove.mutateAsync(cindy.id));
  await eventually(() => expect(result.current.plans).toMatchObject([fran]));
});

describe('the profile', () => {
  async function renderProfile() {
    await profileRepository.create({ level: 'advanced' });
    const budgets = [];
    const { result } = renderHook(() => {
      const profile = useProfile();
      budgets.push(profile.defaultBudgetMin);
      return { profile, update: useUpdateProfile() };
    }, launch());
    await eventually(() => expect(result.current.profile.level).toBe('advanced'));
    return { result, budgets };
  }

  test('never steps back while quick edits are written', async () => {
    const { result, budgets } = await renderProfile();
    for (const defaultBudgetMin of [25, 30, 35]) {
      act(() => result.current.update.mutate({ defaultBudgetMin }));
    }
    await eventually(() => expect(result.current.profile.todayUpdatedAt).toBeDefined());
    expect(budgets).toEqual([...budgets].sort());
    expect(await profileRepository.read()).toMatchObject({ defaultBudgetMin: 35 });
  });

  test('takes back an edit that could not be saved, and says why', async () => {
    const { result } = await renderProfile();
    disk.failAfter(0);
    act(() => result.current.update.mutate({ level: 'novice' }));
    await eventually(() => expect(result.current.update.error?.message).toMatch(/may be full/));
    await eventually(() => expect(result.current.profile.level).toBe('advanced'));
  });
});

test('the notice of damage can be dismissed, and returns only for new damage', async () => {
  await disk.reset({ 'log/07': '{' });
  await logRepository.readAll();
  render(<UnreadableNotice />, launch());

  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));
  await eventually(() => expect(screen.queryByRole('alert')).toBeNull());

  await act(async () => {
    await disk.reset({ ...(await disk.contents()), 'log/08': '{' });
    await logRepository.readAll();
  });
  expect(await screen.findByRole('alert')).toHaveTextContent(/set aside, not erased/);
});
