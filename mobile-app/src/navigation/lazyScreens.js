// A chunk is a file in chunks/. A browser downloads each on its own; anywhere, a screen's code runs when it opens.
import { useQuery } from '@tanstack/react-query';
import { ApiFailure } from '../api/request';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { inIdleMoments } from '../libs/whenIdle';
import { SCREENS, TABS } from './areas';
import { warmUp } from './warmUp';

const ROUTES = [...TABS, ...SCREENS];
const CHUNKS = [...new Set(ROUTES.map(({ chunk }) => chunk))];

const fetchedScreens = {};
const components = new Map();

const fetchChunk = async (chunk) => Object.assign(fetchedScreens, (await chunk()).default);

export const fetchChunks = () => Promise.all(CHUNKS.map(fetchChunk));

function awaitingChunk({ name, chunk }) {
  const queryFn = () => fetchChunk(chunk).catch(() => Promise.reject(new ApiFailure({ code: 'offline' })));
  return function AwaitingChunk(props) {
    const query = useQuery({ queryKey: ['chunk', name], queryFn });
    const Component = query.data?.[name]();
    if (Component) return <Component {...props} />;
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  };
}

/** A route's component, for `getComponent`. It is the same one each time, or an open screen would lose its state. */
export function componentOf(route) {
  const { name, component } = route;
  if (!components.has(name)) components.set(name, component ?? fetchedScreens[name]?.() ?? awaitingChunk(route));
  return components.get(name);
}

/**
 * In idle moments, readies the screens of daily jobs, and then fetches the other chunks, so that they open even if
 * the network goes before the service worker has stored them. A chunk that fails here is tried again when opened.
 */
export async function prepareScreens(services, signal) {
  const daily = ROUTES.filter(({ isDaily }) => isDaily);
  const readying = daily.map((route) => () => fetchChunk(route.chunk).then(() => componentOf(route)));
  const fetching = CHUNKS.map((chunk) => () => fetchChunk(chunk));
  await inIdleMoments(readying, signal);
  await warmUp(services, signal);
  await inIdleMoments(fetching, signal);
}
