import { render, screen } from '@testing-library/react-native';
import { AppProviders } from '@workout-timer/app-core/components/app-providers';
import { logRepository } from '@workout-timer/app-core/features/records/data/log-repository';
import { profileRepository } from '@workout-timer/app-core/features/records/data/profile-repository';
import { disk } from '@workout-timer/app-core/features/records/test/disk';
import { parse } from 'csv-parse/sync';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sampleLog, sampleProfile } from '../../../../../../test/sample-log';
import { press } from '../../../../test/render-app';
import { BackupSection } from '../ui/backup-section';
import { exportJson } from './device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const log = sampleLog(3);
const shown = (role, name) => screen.findByRole(role, { name }, { timeout: 20_000 });
const show = () => render(<BackupSection />, { wrapper: AppProviders });

beforeEach(async () => {
  shareAsync.mockReset();
  await disk.reset();
  await logRepository.merge(log);
});

async function pick(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  await press('Import a backup');
}

test('CSV goes to the share sheet under a dated name, and replaces an earlier file', async () => {
  show();
  for (let count = 1; count <= 2; count++) {
    await press('Export CSV');
    await shown('status', /Made workout-log/);
  }
  expect(shareAsync).toHaveBeenCalledTimes(2);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/cache\/workout-log-\d{4}-\d\d-\d\d\.csv$/);
  expect(options).toMatchObject({ mimeType: 'text/csv', UTI: expect.stringMatching(/comma/) });
  const bytes = Buffer.from(await new File(uri).bytes());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(bytes, { bom: true })).toHaveLength(4);
});

test('JSON goes to the share sheet, with progress shown and the other actions held', async () => {
  let closeSheet;
  shareAsync.mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
  show();
  await press('Export JSON');
  await screen.findByText('Exporting · 100%');
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();

  closeSheet();
  await shown('status', /Made workout-backup/);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/json', UTI: 'public.json' });
  expect(JSON.parse(await new File(uri).text()).log).toHaveLength(3);
});

test('a file that cannot be written is not shared, and the failure is shown', async () => {
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  show();
  await press('Export JSON');
  await shown('alert', /could not be made or shared/);
  expect(shareAsync).not.toHaveBeenCalled();
});

describe('import on a new phone', () => {
  let backup;
  beforeEach(async () => {
    backup = await exportJson();
    await disk.reset();
    show();
  });

  test('changes nothing until the preview is confirmed, and nothing a second time', async () => {
    await pick(backup);
    await screen.findByText('Add 3 workouts');
    await press('Cancel');
    expect(await disk.contents()).toEqual({});

    await pick(backup);
    await press('Import');
    await shown('status', 'Backup imported.');
    expect(await logRepository.readAll()).toHaveLength(3);

    await pick(backup);
    await shown('status', /nothing new/);
  });

  test('keeps a kit that was changed here, and brings back the rest of the profile', async () => {
    await profileRepository.create({ weightUnit: 'kg' });
    await profileRepository.edit({ equipment: ['rower'] });
    const settings = { level: 'advanced', weightUnit: 'lb', audioOn: false };
    await pick(JSON.stringify({ ...JSON.parse(backup), profile: sampleProfile(settings) }));
    await screen.findByText("Use the backup's level, units and settings");
    await press('Import');
    await shown('status', 'Backup imported.');
    expect(await profileRepository.read()).toMatchObject({ ...settings, equipment: ['rower'] });
  });

  test('names what it must leave out', async () => {
    await pick(backup.replace('"device":"phone"', '"device":"toaster"'));
    await screen.findByText('Add 2 workouts');
    await shown('alert', /^1 item in the file cannot be read/);
  });

  test('says why a file is refused', async () => {
    await pick(backup.slice(0, -20));
    await shown('alert', /cut off.*Nothing was changed/);
    expect(await disk.contents()).toEqual({});
  });

  test('says when the disk fills up, and then offers only the rest', async () => {
    disk.failAfter(1);
    await pick(backup);
    await press('Import');
    await shown('alert', /Storage may be full.*importing again adds the rest/);

    disk.repair();
    await pick(backup);
    await screen.findByText('Add 2 workouts');
  });

  test('says nothing when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await press('Import a backup');
    await screen.findByRole('button', { name: 'Import a backup', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByRole('status')).toBeNull();
  });
});
