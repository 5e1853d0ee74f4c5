import { blockNameOf, cellInBlock, decodeCell, EMPTY_CELL } from '@free-parking-map/rules/detail';
import { files } from '../../device/files';
import { fetchWhileMoving } from '../../offline/checkedDownload';
import { storedFiles } from '../../offline/pack';
import { api } from '../engine';
import { queryClient } from '../queryClient';
import { pack } from './pack';

// A pan brings cells of the same block one after another.
const BLOCK_KEPT_MS = 20_000;

const readBlock = (name, hash) =>
  queryClient.fetchQuery({
    queryKey: ['detailBlock', name, hash],
    queryFn: () => pack.readFile(name),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: BLOCK_KEPT_MS,
    structuralSharing: false,
  });

async function readBytes(cell, hash, signal) {
  if (!hash) return EMPTY_CELL;
  const name = blockNameOf(cell);
  const isStored = storedFiles(pack.store.getState())[name]?.hash === hash;
  const block = isStored && (await readBlock(name, hash));
  if (block) return cellInBlock(block, cell);
  const url = api.url(`/tiles/detail/${cell.x}/${cell.y}?v=${hash}`);
  return fetchWhileMoving(files, url, { signal });
}

/** A cell of the block with that `hash`, from the pack if it holds it, or else from the server. */
export async function readDetailCell(cell, hash, signal) {
  return { ...cell, ...decodeCell(await readBytes(cell, hash, signal), cell) };
}
