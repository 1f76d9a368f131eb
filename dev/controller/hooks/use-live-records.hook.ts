import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import useLatestCallback from 'use-latest-callback';
import * as v from 'valibot';
import type {
  QueryFilter,
  RemoteQuery,
} from '../../../src/core/interfaces/remote-database.interface';
import type { Collection } from '../../../src/domain/collection';
import { useController } from './use-controller.hook';

/** Listens to a query, and returns the documents that match the collection's schema. */
export function useLiveRecords<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  filters: QueryFilter[] = [],
  page?: RemoteQuery['page'],
): TRecord[] {
  const { database } = useController();
  const { showBoundary } = useErrorBoundary();
  const [records, setRecords] = useState<TRecord[]>([]);
  const query = { collectionPath: collection.path, filters, page };
  const queryKey = JSON.stringify(query);

  const startListener = useLatestCallback(() =>
    database.listenToQuery(query, {
      onSnapshot: documents =>
        setRecords(
          documents
            .map(({ id, fields }) =>
              v.safeParse(collection.schema, { ...fields, id }),
            )
            .flatMap(result => (result.success ? [result.output] : [])),
        ),
      onOffline: () => {},
      onError: showBoundary,
    }),
  );
  useEffect(() => startListener(), [startListener, queryKey]);

  return records;
}
