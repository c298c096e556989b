import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { z } from 'zod';
import { companySchema, type Company } from '@/domain/directory/company';
import { AppError } from '@/domain/errors';
import { hasEmptyListFilter, type BoundQuery } from '@/domain/query';
import { isTimeValue } from '@/domain/timeValue';
import { hasGrpcStatus } from './grpcStatus';

export const firestore = getFirestore(initializeApp());
firestore.settings({ ignoreUndefinedProperties: true });

export function getCompanyRef(companyId: string): DocumentReference {
  return firestore.doc(`companies/${companyId}`);
}

/** Returns the document at `path`, relative to the company document. */
export function getDocumentRef(companyId: string, path: string): DocumentReference {
  return firestore.doc(`companies/${companyId}/${path}`);
}

/** Returns the entity with its `id`, or null when the document is missing or malformed. */
export function parseSnapshot<Item>(snapshot: DocumentSnapshot | undefined, schema: z.ZodType<Item>): Item | null {
  if (!snapshot?.exists) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  warn('Skipped a malformed document', { path: snapshot.ref.path, field: result.error.issues[0]?.path.join('.') });
  return null;
}

export async function readDocument<Item>(
  ref: DocumentReference,
  schema: z.ZodType<Item>,
  transaction?: Transaction,
): Promise<Item | null> {
  return parseSnapshot(await (transaction ? transaction.get(ref) : ref.get()), schema);
}

/** Like `readDocument`, but throws `not_found` for a missing document or a tombstone (`deleted: true`). */
export async function requireDocument<Item extends object>(
  ref: DocumentReference,
  schema: z.ZodType<Item>,
  transaction?: Transaction,
): Promise<Item> {
  const item = await readDocument(ref, schema, transaction);
  if (!item || ('deleted' in item && item.deleted === true)) {
    throw new AppError('not_found', `id: ${ref.parent.id}/${ref.id} does not exist`);
  }
  return item;
}

/** Throws `invalid_argument` naming `field` unless the document that a request body refers to exists. */
export async function assertReferenceExists(
  field: string,
  ref: DocumentReference,
  transaction?: Transaction,
): Promise<void> {
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  if (!snapshot.exists || snapshot.get('deleted') === true) {
    throw new AppError('invalid_argument', `${field}: ${ref.parent.id}/${ref.id} does not exist`);
  }
}

/** Leaves an existing document unchanged, so a repeated request is harmless. */
export async function createDocumentIfAbsent(ref: DocumentReference, fields: DocumentData): Promise<void> {
  try {
    await ref.create(fields);
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}

export function readCompany(companyId: string): Promise<Company> {
  return requireDocument(getCompanyRef(companyId), companySchema);
}

function applyConstraints(source: Query, query: BoundQuery<unknown>): Query {
  let result = source;
  for (const [field, operator, value] of query.filters) {
    result = result.where(field, operator, isTimeValue(value) ? Timestamp.fromMillis(Number(value.$time)) : value);
  }
  for (const [field, direction] of query.orderBy) result = result.orderBy(field, direction);
  return result;
}

/** Builds the Admin SDK query with its filters and order, and without a limit. */
export function buildQuery(companyId: string, query: BoundQuery<unknown>): Query {
  return applyConstraints(getCompanyRef(companyId).collection(query.path), query);
}

/** Reads the first page of `query`. */
export async function readQuery<Item>(
  companyId: string,
  query: BoundQuery<Item>,
  transaction?: Transaction,
): Promise<Item[]> {
  if (hasEmptyListFilter(query)) return [];
  const firstPage = buildQuery(companyId, query).limit(query.pageSize);
  const { docs } = await (transaction ? transaction.get(firstPage) : firstPage.get());
  return docs.flatMap((snapshot) => parseSnapshot(snapshot, query.schema) ?? []);
}

async function readAllSnapshots(query: Query, pageSize: number): Promise<QueryDocumentSnapshot[]> {
  const firstPage = query.limit(pageSize);
  let page = await firstPage.get();
  const snapshots = [...page.docs];
  while (page.size === pageSize) {
    page = await firstPage.startAfter(snapshots.at(-1)).get();
    snapshots.push(...page.docs);
  }
  return snapshots;
}

/** Reads every page of `query`. For results that are small by nature, such as a department's members. */
export async function readAllPages<Item>(companyId: string, query: BoundQuery<Item>): Promise<Item[]> {
  if (hasEmptyListFilter(query)) return [];
  const snapshots = await readAllSnapshots(buildQuery(companyId, query), query.pageSize);
  return snapshots.flatMap((snapshot) => parseSnapshot(snapshot, query.schema) ?? []);
}

export function buildCollectionGroupQuery(query: BoundQuery<unknown>): Query {
  return applyConstraints(firestore.collectionGroup(query.path), query);
}

function parseCompanyItems<Item>(snapshots: QueryDocumentSnapshot[], schema: z.ZodType<Item>) {
  return snapshots.flatMap((snapshot) => {
    const [, companyId] = snapshot.ref.path.split('/');
    const item = parseSnapshot(snapshot, schema);
    return companyId && item ? [{ companyId, item }] : [];
  });
}

/** Reads the first page of a query declared with `isCollectionGroup`, across all companies. */
export async function readCollectionGroup<Item>(query: BoundQuery<Item>) {
  const { docs } = await buildCollectionGroupQuery(query).limit(query.pageSize).get();
  return parseCompanyItems(docs, query.schema);
}

/** Like `readCollectionGroup`, for a sweep whose items may still match afterwards and so would fill its first page. */
export async function readAllCollectionGroupPages<Item>(query: BoundQuery<Item>) {
  return parseCompanyItems(await readAllSnapshots(buildCollectionGroupQuery(query), query.pageSize), query.schema);
}
