/** A row of `photos` as the API shows it. Its time may be a Date or, from a JSON column, text. */
export function photoView(row) {
  return {
    id: row.id,
    spotId: row.spot_id,
    authorId: row.author_id,
    storageKey: row.storage_key,
    status: row.status,
    width: row.width,
    height: row.height,
    createdAt: new Date(row.created_at).toISOString(),
    url: `/photos/${row.id}.jpg`,
    thumbnailUrl: `/photos/${row.id}/thumbnail.jpg`,
  };
}
