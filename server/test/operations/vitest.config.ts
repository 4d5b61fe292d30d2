import { defineConfig } from 'vitest/config';

const project = (name: string, include: string) => ({
  test: { name, include: [include], testTimeout: 180_000, expect: { poll: { timeout: 30_000 } } },
});

// One file at a time, since some of them stop the PostgreSQL that all share.
export default defineConfig({
  test: {
    fileParallelism: false,
    globalSetup: 'build.ts',
    projects: [project('services', '*.ops.ts'), project('small-disk', '*.disk.ts')],
  },
});
