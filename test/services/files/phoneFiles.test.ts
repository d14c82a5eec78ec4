import { NativeModules, Platform } from 'react-native';
import { refuseIfTooLarge } from '../../../src/services/backup/parseJson';
import { readBackup } from '../../../src/services/backup/readBackup';
import { createFiles } from '../../../src/services/files/deviceFiles';
import { Refusal } from '../../../src/shared/errors';
import { collector, DOCUMENTS } from '../../native/documentPicker';
import { bytesAt, CACHE_DIR, disk, filesIn } from '../../native/fileAccess';
import { CELLAR, JOURNAL } from '../../support/cellar';
import { phoneWith, relaunch } from '../../support/launch';

const NAME = 'slowleaf-backup-2025-02-01.json';
const TEXT = 'Añejo 🔥';
const files = createFiles();

function pickFile(bytes: Buffer, reports = {}) {
  disk.set(`${DOCUMENTS}/My backup.json`, bytes);
  collector.mockResolvedValueOnce({ name: 'My backup.json', reports });
  return pickText();
}

const pickText = () =>
  files.pick(refuseIfTooLarge).then(file => file && Buffer.from(file.bytes).toString());

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => {
    jest.restoreAllMocks();
    collector.mockReset();
    disk.clear();
    Platform.OS = platform;
  });

  describe('saving', () => {
    test('writes UTF-8 under the given name, tells its size, and keeps no copy', async () => {
      collector.mockResolvedValue({});
      expect(await files.save(NAME, TEXT)).toEqual({ bytes: 11, confirmed: true });
      expect([...disk]).toEqual([[`${DOCUMENTS}/${NAME}`, Buffer.from(TEXT)]]);
    });

    test('is not an error when the collector backs out', async () => {
      collector.mockResolvedValue(null);
      expect(await files.save(NAME, TEXT)).toBeNull();
      expect(disk.size).toBe(0);
    });

    test('is not spoiled by a second tap while the dialog is open', async () => {
      let second;
      collector.mockImplementation(async () => {
        second = await files.save(NAME, TEXT);
        return {};
      });
      expect([await files.save(NAME, TEXT), second]).toEqual([
        { bytes: 11, confirmed: true },
        null,
      ]);
      expect([...disk]).toEqual([[`${DOCUMENTS}/${NAME}`, Buffer.from(TEXT)]]);
    });

    test.each([
      [
        'the disk is full',
        error => jest.spyOn(NativeModules.FileAccess, 'writeFile').mockRejectedValue(error),
      ],
      ['the dialog cannot open', error => collector.mockRejectedValue(error)],
      [
        'the chosen place takes no data',
        ({ message }) => collector.mockResolvedValue({ reports: { error: message } }),
      ],
    ])('fails, and keeps no copy, when %s', async (_, failWith) => {
      failWith(Object.assign(new Error('No luck'), { code: 'ERR' }));
      await expect(files.save(NAME, TEXT)).rejects.toThrow('No luck');
      expect(filesIn(CACHE_DIR)).toEqual([]);
    });
  });

  describe('picking', () => {
    test.each([
      ['known', {}],
      ['unknown', { size: null }],
    ])('reads a file of %s size, leaves it in place, and keeps no copy', async (_, reports) => {
      expect(await pickFile(Buffer.from(TEXT), reports)).toBe(TEXT);
      expect([...disk]).toEqual([[`${DOCUMENTS}/My backup.json`, Buffer.from(TEXT)]]);
    });

    test('reads an empty file as empty', async () => {
      expect(await pickFile(Buffer.alloc(0))).toBe('');
    });

    test('is not an error when the collector backs out', async () => {
      collector.mockResolvedValue(null);
      expect(await pickText()).toBeNull();
    });

    test('gives one file for a double tap', async () => {
      expect(await Promise.all([pickFile(Buffer.from(TEXT)), pickText()])).toEqual([TEXT, null]);
    });

    test.each([
      ['described', { error: 'Permission denied' }, 'Permission denied'],
      ['copied', { uri: 'file:///gone.json' }, 'No such file'],
    ])('fails when the file cannot be %s', async (_, reports, message) => {
      await expect(pickFile(Buffer.from(TEXT), reports)).rejects.toThrow(message);
    });

    test.each([
      ['told', {}, 0],
      ['not told', { size: null }, 1],
      ['understated', { size: 1 }, 1],
    ])('refuses a file over 100 MB unread, when its size is %s', async (_, reports, copies) => {
      const read = jest.spyOn(NativeModules.FileAccess, 'readFileChunk');
      const copy = jest.spyOn(NativeModules.RNDocumentPicker, 'keepLocalCopy');
      const picking = pickFile(Buffer.alloc(100_000_001), reports).then(() => 'read');
      await expect(picking).rejects.toThrow(Refusal);
      await expect(picking).rejects.toThrow('over 100 MB');
      expect(read).not.toHaveBeenCalled();
      expect(copy).toHaveBeenCalledTimes(copies);
      expect(filesIn(CACHE_DIR)).toEqual([]);
    });

    test('takes a file said to be exactly 100 MB', async () => {
      expect(await pickFile(Buffer.from(TEXT), { size: 100_000_000 })).toBe(TEXT);
    });
  });

  test('a backup goes out through one dialog and comes back through the other', async () => {
    const { journal } = await relaunch(await phoneWith(CELLAR), { files });
    collector.mockResolvedValueOnce({}).mockResolvedValueOnce({ name: NAME });
    await journal.saveBackup();
    const { name, bytes } = await files.pick(refuseIfTooLarge);
    expect([name, (await readBackup(bytes)).records]).toEqual([NAME, JOURNAL]);
  });

  test('a file of 100 MB goes out and comes back whole, within a small Java heap', async () => {
    const text = `${TEXT.padEnd(96, '.')}\n`.repeat(1_000_000);
    collector.mockResolvedValueOnce({}).mockResolvedValueOnce({ name: NAME });
    expect(await files.save(NAME, text)).toMatchObject({ bytes: 100_000_000 });
    expect((await pickText()) === text).toBe(true);
  });

  test('Delete all data removes the copies that an interrupted save or restore left', async () => {
    const { journal } = await relaunch(await phoneWith(CELLAR), { files });
    const cleanUp = jest.spyOn(NativeModules.FileAccess, 'unlink').mockResolvedValue(null);
    collector.mockResolvedValue({ name: NAME });
    await journal.saveBackup();
    await pickText();
    cleanUp.mockRestore();
    disk.set(`${CACHE_DIR}/fonts/index`, Buffer.alloc(1));
    expect(filesIn(CACHE_DIR)).toHaveLength(3);

    await journal.deleteAllData();
    expect(filesIn(CACHE_DIR)).toEqual(['fonts/index']);
    expect(bytesAt(`${DOCUMENTS}/${NAME}`).toString()).toContain('Crème brûlée');
  });
});
