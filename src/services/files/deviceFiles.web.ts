import type { Files } from './files';

/** The address is revoked late, because a browser reads it some time after the click. */
const DOWNLOAD_GRACE = 60_000;

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function createFiles(): Files {
  return {
    async save(name, text, type) {
      const blob = new Blob([text], { type });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE);
      return { bytes: blob.size, confirmed: false };
    },

    async pick(checkSize) {
      const file = await chooseFile();
      if (!file) return null;
      checkSize(file.size);
      return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },
  };
}
