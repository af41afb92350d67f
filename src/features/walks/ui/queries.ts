import { useInfiniteQuery } from '@tanstack/react-query';
import type { DateRange } from '../../../time/localDate';
import { useFeatures, useStored } from '../../../useFeatures';
import type { Walk } from '../walk';

const PAGE = 30;
const topics = ['walks'];

export function useWalk(id: string) {
  const { walks } = useFeatures();
  return useStored({ key: ['walks', 'one', id], topics, read: () => walks.get(id) });
}

export function useTrack(id: string) {
  const { walks } = useFeatures();
  return useStored({ key: ['walks', 'track', id], topics, read: () => walks.track(id) });
}

export function useLatestWalk() {
  const { walks } = useFeatures();
  return useStored({
    key: ['walks', 'latest'],
    topics,
    read: async () => (await walks.list({ limit: 1 }))[0] ?? null,
  });
}

export function useTotals(dates: DateRange | undefined) {
  const { walks } = useFeatures();
  return useStored({ key: ['walks', 'totals', dates], topics, read: () => walks.totals(dates) });
}

const joined = ({ pages }: { pages: Walk[][] }) => pages.flat();

export function useWalkPages(dates: DateRange | undefined) {
  const { walks } = useFeatures();
  return useInfiniteQuery({
    queryKey: ['walks', 'pages', dates],
    meta: { topics },
    queryFn: ({ pageParam }) => walks.list({ dates, before: pageParam, limit: PAGE }),
    initialPageParam: undefined as Walk | undefined,
    getNextPageParam: (page) => page[PAGE - 1],
    select: joined,
  });
}

export function useTownName({ regionKey }: Walk) {
  const { towns } = useFeatures();
  const read = async () =>
    regionKey === null ? null : ((await towns.get(regionKey))?.name ?? null);
  return useStored({ key: ['town name', regionKey], topics: [], read }).data;
}
