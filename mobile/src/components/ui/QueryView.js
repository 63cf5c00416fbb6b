import ListPlaceholder from "../skeletons/ListPlaceholder.js";
import QueryError from "./QueryError.js";

/** Renders `children(data)` once `query` has data, and a skeleton or an error until then. */
export default function QueryView({ query, skeleton = <ListPlaceholder />, children }) {
  if (query.data) return children(query.data);
  return query.isError ? <QueryError query={query} /> : skeleton;
}
