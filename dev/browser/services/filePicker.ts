import type {FilePicker} from 'services/files';

export const filePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                fileName: file.name,
                byteCount: file.size,
                readText: () => file.text(),
              }
            : null,
        );
      };
      input.click();
    }),
};
