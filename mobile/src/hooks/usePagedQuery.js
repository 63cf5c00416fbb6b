import { useInfiniteQuery } from "@tanstack/react-query";

/** Returns an infinite query whose `data` is the `recordsKey` arrays of all its pages, joined. */
export function usePagedQuery({ keyPrefix, recordsKey, fetchPage, params = {}, ...queryOptions }) {
  return useInfiniteQuery({
    queryKey: [...keyPrefix, recordsKey, params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page[recordsKey]),
    ...queryOptions,
  });
}
