import * as v from 'valibot';
import type {
  RemoteDatabase,
  RemoteDocument,
} from '../../../core/interfaces/remote-database.interface';
import { withTimeout } from '../../../core/utils/timeout.util';
import {
  driverProfileCollection,
  type DriverProfile,
} from '../../../domain/driver-profile';
import { getSearchPrefixes } from '../../../domain/search-text';

const DIRECTORY_PAGE_SIZE = 25;

export interface DirectoryPage {
  profiles: DriverProfile[];
  /** Undefined on the last page. */
  nextCursor: RemoteDocument | undefined;
}

/** A query can match only one prefix, so this returns the longest in `searchText`, or '' if it has no word. */
export function getQueryPrefix(searchText: string): string {
  return getSearchPrefixes(searchText).reduce(
    (longest, prefix) => (prefix.length > longest.length ? prefix : longest),
    '',
  );
}

/** Returns the profiles in whose name or company each word of `searchText` starts a word. */
export function filterProfiles(
  profiles: DriverProfile[],
  searchText: string,
): DriverProfile[] {
  const prefixes = getSearchPrefixes(searchText);
  return profiles.filter(({ searchPrefixes }) =>
    prefixes.every(prefix => searchPrefixes.includes(prefix)),
  );
}

/** Reads one page in name order, without malformed profiles. An empty `prefix` matches every driver. Rejects without a connection. */
export async function fetchDirectoryPage(
  database: RemoteDatabase,
  prefix: string,
  cursor: RemoteDocument | undefined,
): Promise<DirectoryPage> {
  const documents = await withTimeout(
    database.getDocuments(
      {
        collectionPath: driverProfileCollection.path,
        filters: prefix ? [['searchPrefixes', 'array-contains', prefix]] : [],
        page: {
          orderBy: ['sortName'],
          direction: 'asc',
          size: DIRECTORY_PAGE_SIZE,
        },
      },
      cursor,
    ),
  );
  return {
    profiles: documents
      .map(({ id, fields }) =>
        v.safeParse(driverProfileCollection.schema, { ...fields, id }),
      )
      .flatMap(result => (result.success ? [result.output] : [])),
    nextCursor: documents.at(DIRECTORY_PAGE_SIZE - 1),
  };
}
