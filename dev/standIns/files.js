import { assertFileSize } from '../../app/domain/fileError.js';

const pickFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const pickTextFile = async ({ maxBytes }) => {
  const file = await pickFile();
  if (!file) return null;
  assertFileSize(file.size, maxBytes);
  return { name: file.name, text: await file.text() };
};

const shareTextFile = async ({ name, text, mimeType }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Browser stand-in for app/native/files.js: a file input and a download. */
export const files = { pickTextFile, shareTextFile };
