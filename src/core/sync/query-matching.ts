import type {
  DocumentFields,
  QueryFilter,
  RemoteQuery,
} from '../interfaces/remote-database.interface';

export function matchesFilters(
  fields: DocumentFields,
  filters: QueryFilter[],
): boolean {
  return filters.every(([field, operator, operand]) => {
    const value = fields[field];
    switch (operator) {
      case '==':
        return value === operand;
      case 'in':
        return operand.some(candidate => candidate === value);
      case 'array-contains':
        return Array.isArray(value) && value.includes(operand);
      case '>=':
        return value instanceof Date && value >= operand;
    }
  });
}

/**
 * Returns whether a document sorts at or after the last document of a page, by the first sort key.
 * That key is a datetime; a document that lacks it has yet to get its server time.
 */
export function isBeyondPage(
  fields: DocumentFields,
  lastFields: DocumentFields,
  { orderBy: [field], direction }: NonNullable<RemoteQuery['page']>,
): boolean {
  const value = fields[field];
  const lastValue = lastFields[field];
  if (!(value instanceof Date) || !(lastValue instanceof Date)) {
    return false;
  }
  return direction === 'desc' ? value <= lastValue : value >= lastValue;
}
