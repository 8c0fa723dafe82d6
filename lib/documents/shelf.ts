import { File } from 'expo-file-system';
import { documentsFolder, documentsRoot, removeIfPresent } from './folders';
import { type DownloadShelf, MAX_KEPT_DOWNLOADS } from './ports';

export const shelf: DownloadShelf = {
  async get(name) {
    const file = new File(documentsFolder('kept'), name);
    return file.exists ? file.text() : null;
  },
  async put(name, sealed) {
    const folder = documentsFolder('kept');
    new File(folder, name).write(sealed);
    const files = folder.list().filter((entry) => entry instanceof File);
    files.sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0));
    files.slice(MAX_KEPT_DOWNLOADS).forEach(removeIfPresent);
  },
  async wipe() {
    removeIfPresent(documentsRoot());
  },
};
