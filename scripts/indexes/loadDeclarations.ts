import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { QueryDeclaration } from '@/domain/query';

const SOURCE_DIRECTORIES = ['src', 'functions/src'];

/** Loads every query that a `queries.ts` file of the app or the Functions exports. */
export async function loadDeclarations(): Promise<QueryDeclaration[]> {
  const declarations: QueryDeclaration[] = [];
  for (const directory of SOURCE_DIRECTORIES) {
    const files = await readdir(directory, { recursive: true });
    for (const file of files.filter((name) => path.basename(name) === 'queries.ts')) {
      const exports: Record<string, { declaration?: QueryDeclaration }> = await import(
        pathToFileURL(path.resolve(directory, file)).href
      );
      declarations.push(...Object.values(exports).flatMap((value) => value.declaration ?? []));
    }
  }
  return declarations;
}
