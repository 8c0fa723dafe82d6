import path from 'node:path';

// Both this file and the bundle in dist/ lie one folder below the package's root.
export const packageRoot = path.resolve(__dirname, '..');

export const migrationsDir = path.join(packageRoot, 'server', 'db', 'migrations');
export const builtWebDir = path.join(packageRoot, 'dist', 'web');
