import { sortBy, uniqBy } from 'es-toolkit';
import type { FilterOperator, QueryDeclaration } from '@/domain/query';

type IndexField = { fieldPath: string } & ({ order: 'ASCENDING' | 'DESCENDING' } | { arrayConfig: 'CONTAINS' });

const EQUALITY_OPERATORS: FilterOperator[] = ['==', 'in'];
const ARRAY_OPERATORS: FilterOperator[] = ['array-contains', 'array-contains-any'];
const RANGE_OPERATORS: FilterOperator[] = ['<', '<=', '>', '>='];

/** A field override replaces Firestore's automatic indexes, so it must list them again. */
const AUTOMATIC_FIELD_INDEXES = [
  { order: 'ASCENDING', queryScope: 'COLLECTION' },
  { order: 'DESCENDING', queryScope: 'COLLECTION' },
  { arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' },
];

/** Token arrays and long texts. Their automatic index entries slow every write and outweigh the document itself. */
const LARGE_FIELDS_BY_COLLECTION = {
  activities: ['text'],
  calls: ['attempts', 'contact', 'heldCall', 'summary'],
  chats: ['preview', 'searchTokens', 'visitorPage'],
  customers: ['searchTokens'],
  departments: ['savedReplies'],
  eventSummaries: ['events'],
  leads: ['message', 'searchTokens'],
  messages: ['body', 'text'],
  notes: ['text'],
  products: ['searchTokens'],
  traffic: ['topPages'],
  users: ['searchTokens'],
};

function describeIndex({ path, filters = [], parameters = {}, orderBy = [], isCollectionGroup }: QueryDeclaration) {
  const allFilters = [...filters, ...Object.values(parameters)];
  const listFields = (operators: FilterOperator[]) =>
    allFilters
      .filter(([, operator]) => operators.includes(operator))
      .map(([field]) => field)
      .sort();

  // Firestore appends the range fields that a query does not order by, ascending and in alphabetical order.
  const sortFields = [
    ...orderBy.map(([fieldPath, direction]): IndexField => ({
      fieldPath,
      order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
    })),
    ...listFields(RANGE_OPERATORS).map((fieldPath): IndexField => ({ fieldPath, order: 'ASCENDING' })),
  ];
  const matchFields = [
    ...listFields(ARRAY_OPERATORS).map((fieldPath): IndexField => ({ fieldPath, arrayConfig: 'CONTAINS' })),
    ...listFields(EQUALITY_OPERATORS).map((fieldPath): IndexField => ({ fieldPath, order: 'ASCENDING' })),
  ];
  return {
    hasSortFields: sortFields.length > 0,
    index: {
      collectionGroup: path.slice(path.lastIndexOf('/') + 1),
      queryScope: isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
      fields: uniqBy([...matchFields, ...sortFields], (field) => field.fieldPath),
    },
  };
}

function sortUnique<Item extends object>(items: Item[]): Item[] {
  const serialize = (item: Item) => JSON.stringify(item);
  return sortBy(uniqBy(items, serialize), [serialize]);
}

/** Exempts each large field from automatic indexing, unless a query without a composite index needs it. */
function listExemptions(descriptions: ReturnType<typeof describeIndex>[]) {
  const automaticIndexKeys = descriptions
    .filter(({ hasSortFields, index }) => !hasSortFields || index.fields.length === 1)
    .flatMap(({ index }) => index.fields.map(({ fieldPath }) => `${index.collectionGroup}/${fieldPath.split('.')[0]}`));

  return Object.entries(LARGE_FIELDS_BY_COLLECTION).flatMap(([collectionGroup, fieldPaths]) =>
    fieldPaths
      .filter((fieldPath) => !automaticIndexKeys.includes(`${collectionGroup}/${fieldPath}`))
      .map((fieldPath) => ({ collectionGroup, fieldPath, indexes: [] })),
  );
}

/** Returns the content of firestore.indexes.json. The emulator enforces no indexes, so they are derived instead. */
export function deriveIndexes(declarations: readonly QueryDeclaration[]) {
  const descriptions = declarations.map(describeIndex);
  // Within a collection, Firestore answers equality-only queries by merging its automatic indexes.
  const indexes = descriptions
    .filter(({ hasSortFields, index }) => hasSortFields || index.queryScope === 'COLLECTION_GROUP')
    .map(({ index }) => index);

  const collectionGroupOverrides = indexes
    .filter(({ queryScope, fields }) => queryScope === 'COLLECTION_GROUP' && fields.length === 1)
    .flatMap(({ collectionGroup, queryScope, fields }) =>
      fields.map(({ fieldPath, ...mode }) => ({
        collectionGroup,
        fieldPath,
        indexes: [...AUTOMATIC_FIELD_INDEXES, { ...mode, queryScope }],
      })),
    );

  return {
    indexes: sortUnique(indexes.filter(({ fields }) => fields.length > 1)),
    fieldOverrides: [...sortUnique(collectionGroupOverrides), ...listExemptions(descriptions)],
  };
}
