import { idSchema } from '@/domain/fields';

const ROUTE_BY_COLLECTION = new Map([
  ['chats', '/chat'],
  ['leads', '/lead'],
  ['calls', '/call'],
  ['threads', '/thread'],
]);

/** Returns the route of the screen that shows `subjectPath`, or null when it names no such document. */
export function getSubjectRoute(subjectPath: string): string | null {
  const [collection = '', ...idSegments] = subjectPath.split('/');
  const route = ROUTE_BY_COLLECTION.get(collection);
  const id = idSchema.safeParse(idSegments.join('/')).data;
  return route && id ? `${route}/${encodeURIComponent(id)}` : null;
}
