import type { TestProject } from 'vitest/node';
import { dropDatabase, prepareDatabase } from '../../dev/databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database for the run. Each test file works on its own copy of it. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `holdfast_test_${process.pid}`;
  await prepareDatabase(name);
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
