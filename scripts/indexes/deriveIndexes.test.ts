import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { deriveIndexes } from './deriveIndexes';
import { loadDeclarations } from './loadDeclarations';

test('firestore.indexes.json matches the declared queries; run `npm run build:indexes` when it does not', async () => {
  const storedIndexes = JSON.parse(await readFile('firestore.indexes.json', 'utf8'));
  expect(storedIndexes).toEqual(deriveIndexes(await loadDeclarations()));
});

test('an equality-only query needs no composite index', () => {
  const declaration = { path: 'leads', parameters: { status: ['status', '=='], sources: ['source', 'in'] } };
  expect(deriveIndexes([declaration]).indexes).toEqual([]);
});

test('a composite index lists the equality fields before the ordered ones', () => {
  const declaration = {
    path: 'chats/{chatId}/messages',
    filters: [['sender', '==', 'bot']],
    orderBy: [['at', 'desc']],
  };
  expect(deriveIndexes([declaration]).indexes).toEqual([
    {
      collectionGroup: 'messages',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'sender', order: 'ASCENDING' },
        { fieldPath: 'at', order: 'DESCENDING' },
      ],
    },
  ]);
});

test('a single-field collection group query needs a field override', () => {
  const declaration = { path: 'heartbeats', parameters: { before: ['at', '<'] }, isCollectionGroup: true };
  expect(deriveIndexes([declaration]).fieldOverrides[0].indexes).toContainEqual({
    order: 'ASCENDING',
    queryScope: 'COLLECTION_GROUP',
  });
});

const TOKEN_QUERY = { path: 'customers', parameters: { token: ['searchTokens', 'array-contains'] } };
const TOKEN_EXEMPTION = { collectionGroup: 'customers', fieldPath: 'searchTokens', indexes: [] };

test('a large field that only composite indexes use is exempt from automatic indexing', () => {
  const declaration = { ...TOKEN_QUERY, orderBy: [['sortKey', 'asc']] };
  expect(deriveIndexes([declaration]).fieldOverrides).toContainEqual(TOKEN_EXEMPTION);
});

test('a large field keeps its automatic indexes when an unordered query filters on it', () => {
  expect(deriveIndexes([TOKEN_QUERY]).fieldOverrides).not.toContainEqual(TOKEN_EXEMPTION);
});
