// Save to Photos downloads the file. Share opens the browser's share sheet, or else downloads.

import { assertDiskSpace, assertPermission } from './faults.js';

export function createBrowserExports() {
  const objectUrls = [];

  function downloadFile(file) {
    const href = URL.createObjectURL(file);
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
  }

  return {
    async writeExportFile({ name, mimeType, bytes }) {
      assertDiskSpace();
      return new File([bytes], name, { type: mimeType });
    },

    async saveToPhotos(file) {
      assertPermission('save');
      assertDiskSpace();
      downloadFile(file);
    },

    async shareFile(file) {
      if (!navigator.canShare?.({ files: [file] })) {
        downloadFile(file);
        return;
      }
      try {
        await navigator.share({ files: [file] });
      } catch (error) {
        // A phone's share sheet also resolves when the user cancels it.
        if (error.name !== 'AbortError') throw error;
      }
    },

    async deleteExportFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
