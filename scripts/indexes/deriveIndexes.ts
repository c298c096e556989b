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

/** Returns the content of firestore.indexes.json. The emulator enforces no indexes, so they are derived instead. */
export function deriveIndexes(declarations: readonly QueryDeclaration[]) {
  // Within a collection, Firestore answers equality-only queries by merging its automatic indexes.
  const indexes = declarations
    .map(describeIndex)
    .filter(({ hasSortFields, index }) => hasSortFields || index.queryScope === 'COLLECTION_GROUP')
    .map(({ index }) => index);

  const fieldOverrides = indexes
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
    fieldOverrides: sortUnique(fieldOverrides),
  };
}
