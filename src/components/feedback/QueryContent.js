import { ErrorState } from "./ErrorState";
import { SkeletonList } from "./SkeletonList";

/** Shows a query's loading and error states, and otherwise `children(data)`. */
export function QueryContent({ query, errorTitle, children }) {
	if (query.data !== undefined) return children(query.data);
	if (query.isError && !query.isFetching) {
		return <ErrorState error={query.error} title={errorTitle} onRetry={query.refetch} />;
	}
	return <SkeletonList />;
}
