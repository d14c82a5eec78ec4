import { refuseIfTooLarge, type BackupFiles } from './backupFiles';

/** Browsers read a download's address some time after the click. */
const DOWNLOAD_GRACE = 60_000;

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function createBackupFiles(): BackupFiles {
  return {
    async save(name, text) {
      const blob = new Blob([text], { type: 'application/json' });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE);
      return { bytes: blob.size };
    },

    async pick() {
      const file = await chooseFile();
      if (!file) return null;
      refuseIfTooLarge(file.size);
      return file.text();
    },
  };
}
