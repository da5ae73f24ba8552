import { LoadFailure } from './LoadFailure.jsx';
import { Loading } from './Loading.jsx';

/** Calls `children` with a query's data, or shows that it is loading or has failed. */
export function Loaded({ query, onHome = false, children }) {
  if (query.isError) return <LoadFailure onRetry={query.refetch} onHome={onHome} />;
  if (query.data === undefined) return <Loading />;
  return children(query.data);
}
