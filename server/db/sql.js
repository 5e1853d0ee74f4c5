/** The rows of a query as one JSON column, in which times are text. */
export const asList = (rows) => `(SELECT coalesce(json_agg(item), '[]') FROM (${rows}) item)`;
