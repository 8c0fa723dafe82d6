import { Directory, Paths } from 'expo-file-system';

/** In the cache directory, which neither platform puts in a backup. */
export const documentsRoot = (): Directory => new Directory(Paths.cache, 'documents');

export function documentsFolder(...names: string[]): Directory {
  const folder = new Directory(documentsRoot(), ...names);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function removeIfPresent(entry: { exists: boolean; delete(): void }): void {
  if (entry.exists) entry.delete();
}
