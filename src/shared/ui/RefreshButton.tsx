import { IconButton } from './IconButton';
import { useRefreshControl } from './useRefreshControl';

/** The tap alternative to pull-to-refresh, for a header's `trailing`. */
export function RefreshButton({ onRefresh }: { onRefresh(): unknown }) {
  const { isRefreshing, startRefresh } = useRefreshControl(onRefresh);
  return <IconButton icon="refresh" label="Refresh" isDisabled={isRefreshing} onPress={startRefresh} />;
}
