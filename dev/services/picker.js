// The gallery and the camera both open the browser's file chooser. An asset is a File.

import { assertPermission } from './faults.js';

function chooseImageFile() {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export const browserPicker = {
  async pickImage(source) {
    assertPermission(source);
    return chooseImageFile();
  },

  // A file chooser does not outlive its page.
  getPendingImage: async () => null,
};
