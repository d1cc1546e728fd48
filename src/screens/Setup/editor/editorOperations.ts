/** Each operation returns a new tree that shares every item it did not change, so that few rows render again. */
import type { WorkoutItem } from '../../../../protocol/workout';
import {
  assignIds,
  createEditorItem,
  flattenItems,
  getUnusedId,
  isEditorBlock,
  type EditorBlock,
  type EditorItem,
} from './editorItems';

export type EditorOperation =
  | { type: 'replace'; item: EditorItem }
  | { type: 'duplicate' | 'delete'; id: number }
  | { type: 'move'; id: number; direction: -1 | 1 }
  /** `blockId` is null for the top level. */
  | { type: 'append'; blockId: number | null; item: WorkoutItem };

function replaceItem(
  items: EditorItem[],
  id: number,
  getReplacements: (item: EditorItem) => EditorItem[],
): EditorItem[] {
  return items.flatMap(item => {
    if (item.id === id) {
      return getReplacements(item);
    }
    return isEditorBlock(item) && containsId(item, id)
      ? { ...item, items: replaceItem(item.items, id, getReplacements) }
      : item;
  });
}

function containsId(block: EditorBlock, id: number): boolean {
  return flattenItems(block.items).some(item => item.id === id);
}

/** Moves the item past the next one. A step enters a block that it meets, and an item at a block's edge leaves it. */
function moveItem(
  items: EditorItem[],
  id: number,
  direction: -1 | 1,
): EditorItem[] {
  const orient = (list: EditorItem[]): EditorItem[] =>
    direction === 1 ? list : [...list].reverse();
  const list = [...orient(items)];
  const index = list.findIndex(
    item => item.id === id || (isEditorBlock(item) && containsId(item, id)),
  );
  const [item, nextItem] = [list[index], list[index + 1]];

  if (item && item.id !== id && isEditorBlock(item)) {
    const edgeItem = orient(item.items)[item.items.length - 1];
    const replacements =
      edgeItem?.id === id
        ? [
            { ...item, items: item.items.filter(child => child !== edgeItem) },
            edgeItem,
          ]
        : [{ ...item, items: moveItem(item.items, id, direction) }];
    list.splice(index, 1, ...replacements);
  } else if (item && nextItem) {
    const replacements =
      isEditorBlock(nextItem) && !isEditorBlock(item)
        ? [{ ...nextItem, items: orient([item, ...orient(nextItem.items)]) }]
        : [nextItem, item];
    list.splice(index, 2, ...replacements);
  }
  return orient(list);
}

export function applyEditorOperation(
  items: EditorItem[],
  operation: EditorOperation,
): EditorItem[] {
  switch (operation.type) {
    case 'replace':
      return replaceItem(items, operation.item.id, () => [operation.item]);
    case 'duplicate':
      return replaceItem(items, operation.id, item => [
        item,
        ...assignIds([item], getUnusedId(items)),
      ]);
    case 'delete':
      return replaceItem(items, operation.id, () => []);
    case 'move':
      return moveItem(items, operation.id, operation.direction);
    case 'append': {
      const newItems = assignIds(
        [createEditorItem(operation.item)],
        getUnusedId(items),
      );
      return operation.blockId === null
        ? [...items, ...newItems]
        : replaceItem(items, operation.blockId, block => [
            isEditorBlock(block)
              ? { ...block, items: [...block.items, ...newItems] }
              : block,
          ]);
    }
  }
}
