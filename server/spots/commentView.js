/** Selects the rows that `commentView` takes. */
export const SELECT_COMMENTS = `
  SELECT comments.*,
    (SELECT display_name FROM profiles WHERE id = comments.author_id) AS author_name
  FROM comments`;

export const NEWEST_COMMENTS_FIRST = 'ORDER BY created_at DESC, arrival DESC';

export function commentView(row) {
  return {
    id: row.id,
    spotId: row.spot_id,
    authorId: row.author_id,
    authorName: row.author_name,
    text: row.text,
    status: row.status,
    createdAt: new Date(row.created_at).toISOString(),
    editedAt: row.edited_at && new Date(row.edited_at).toISOString(),
  };
}
