import type { z } from 'zod';
import type { TimeValue } from './timeValue';

type ListOperator = 'in' | 'array-contains-any';
export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'array-contains' | ListOperator;
type Scalar = string | number | boolean | null | TimeValue;
type FilterValue = Scalar | readonly Scalar[];
export type Filter = readonly [field: string, operator: FilterOperator, value: FilterValue];
type Ordering = readonly [field: string, direction: 'asc' | 'desc'];
type ParameterFilters = Record<string, readonly [field: string, operator: FilterOperator]>;

export interface Entity {
  id: string;
}

/** A query with all its values, ready for the client SDK or the Admin SDK. */
export interface BoundQuery<Item> {
  /** Collection path relative to the company document. */
  path: string;
  filters: readonly Filter[];
  orderBy: readonly Ordering[];
  pageSize: number;
  schema: z.ZodType<Item>;
}

export interface QueryDeclaration<Item = unknown, Path extends string = string, Parameters = ParameterFilters> {
  /** Collection path relative to the company document. `{name}` segments are parameters. */
  path: Path;
  schema: z.ZodType<Item>;
  /** Filters whose values are constant. */
  filters?: readonly Filter[];
  /** Filters whose values the caller supplies, by parameter name. */
  parameters?: Parameters;
  orderBy?: readonly Ordering[];
  pageSize: number;
  /** True for a server query over this collection in every company. */
  isCollectionGroup?: boolean;
}

type PathArguments<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathArguments<Rest>
  : unknown;

type FilterArguments<Parameters extends ParameterFilters> = {
  [Name in keyof Parameters]: Parameters[Name][1] extends ListOperator ? readonly Scalar[] : Scalar;
};

/**
 * Declares a query as data and returns the function that binds its arguments.
 * Export it from a file named `queries.ts`: `npm run build:indexes` derives the composite indexes from those files.
 */
export function defineQuery<
  Item,
  const Path extends string,
  const Parameters extends ParameterFilters = Record<never, never>,
>(declaration: QueryDeclaration<Item, Path, Parameters>) {
  function bindQuery(args: PathArguments<Path> & FilterArguments<Parameters>): BoundQuery<Item> {
    const values: Record<string, FilterValue> = args;
    const parameterFilters = Object.entries(declaration.parameters ?? {}).map(([name, [field, operator]]): Filter => [
      field,
      operator,
      values[name] ?? null,
    ]);
    return {
      path: declaration.path.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name])),
      filters: [...(declaration.filters ?? []), ...parameterFilters],
      orderBy: declaration.orderBy ?? [],
      pageSize: declaration.pageSize,
      schema: declaration.schema,
    };
  }
  return Object.assign(bindQuery, { declaration });
}

/** True when a list filter has no values. Firestore rejects such a query, and its result is empty by definition. */
export function hasEmptyListFilter(query: BoundQuery<unknown>): boolean {
  return query.filters.some(([, , value]) => Array.isArray(value) && value.length === 0);
}
