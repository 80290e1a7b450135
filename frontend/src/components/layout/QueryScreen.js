import { DetailHeader } from './DetailHeader';
import { Screen } from './Screen';
import { hasQueryData, QueryFallback } from '../feedback/QueryView';

/** Renders the screen `children(data)`, and until then the state of `query` under `title`. */
export function QueryScreen({ title, query, children }) {
  if (hasQueryData(query)) return children(query.data);
  return (
    <Screen header={<DetailHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
