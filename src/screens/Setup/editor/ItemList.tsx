import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BLOCK_DEPTH, ROUND_RANGE } from '../../../../protocol/limits';
import type { Block, Step } from '../../../../protocol/workout';
import { MemoizedIcon } from '../../../components/MemoizedIcon';
import { PillButton } from '../../../components/PillButton';
import { SwitchRow } from '../../../components/SwitchRow';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { usePalette } from '../../../hooks/usePalette';
import { parseCount } from '../../../input/numberInput';
import { formatCount, joinDetails } from '../../../text/phrases';
import { FieldRow } from '../components/FieldRow';
import { NumberBox } from '../components/NumberBox';
import { isEditorBlock, type EditorBlock } from './editorItems';
import { ItemActions } from './ItemActions';
import { useStyles } from './ItemList.styles';
import { StepRow } from './StepRow';
import type { WorkoutEditorState } from './useWorkoutEditor';

interface ItemListProps extends Pick<
  WorkoutEditorState,
  'items' | 'openId' | 'dispatch'
> {
  /** The ids of the enclosing blocks, outermost first. */
  blockIds: number[];
}

const NEW_WORK: Step = { kind: 'work', durationMs: 30_000 };
const NEW_REST: Step = { kind: 'rest', durationMs: 15_000 };
const NEW_BLOCK: Block = { repeatCount: 3, items: [NEW_WORK, NEW_REST] };

function BlockCard({
  block,
  blockIds,
  openId,
  dispatch,
}: Omit<ItemListProps, 'items'> & { block: EditorBlock }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { id, repeatCount, skipsLastRest, items } = block;
  const { value: count, error } = parseCount(repeatCount, ROUND_RANGE);
  const updateBlock = (changes: Partial<EditorBlock>): void =>
    dispatch({ type: 'replace', item: { ...block, ...changes } });

  return (
    <View style={[styles.block, blockIds.length > 0 && styles.innerBlock]}>
      <Touchable
        testID="block-row"
        aria-expanded={id === openId}
        onPress={() => dispatch({ type: 'toggle', id })}
        style={styles.blockSummary}
      >
        <MemoizedIcon
          icon={RepeatIcon}
          size={18}
          color={palette.accentForeground}
        />
        <Typography
          variant="strong"
          tone={count ? 'accentForeground' : 'dangerForeground'}
          style={styles.fill}
        >
          {joinDetails([
            count ? formatCount(count, 'time') : 'Check the count',
            skipsLastRest && 'no last rest',
          ])}
        </Typography>
      </Touchable>
      {id === openId && (
        <View style={styles.blockFields}>
          <FieldRow label="Repeat" error={error}>
            <NumberBox
              label="Repeat times"
              unit="times"
              error={error}
              value={repeatCount}
              onChangeText={text => updateBlock({ repeatCount: text })}
            />
          </FieldRow>
          <SwitchRow
            label="Skip last rest"
            value={skipsLastRest}
            onChange={value => updateBlock({ skipsLastRest: value })}
          />
          <ItemActions id={id} noun="block" dispatch={dispatch} />
        </View>
      )}
      <ItemList
        items={items}
        blockIds={[...blockIds, id]}
        openId={openId}
        dispatch={dispatch}
      />
    </View>
  );
}

export function ItemList({
  items,
  blockIds,
  openId,
  dispatch,
}: ItemListProps): ReactNode {
  const styles = useStyles();
  const blockId = blockIds[blockIds.length - 1] ?? null;
  const lastItem = items[items.length - 1];
  const followsWork =
    lastItem !== undefined &&
    !isEditorBlock(lastItem) &&
    lastItem.kind === 'work';
  const addProps = {
    variant: blockId === null ? 'tinted' : 'plain',
    size: 'small',
    style: styles.fill,
  } as const;

  return (
    <View style={styles.list}>
      {items.map(item =>
        isEditorBlock(item) ? (
          <BlockCard
            key={item.id}
            block={item}
            blockIds={blockIds}
            openId={openId}
            dispatch={dispatch}
          />
        ) : (
          <StepRow
            key={item.id}
            step={item}
            isOpen={item.id === openId}
            dispatch={dispatch}
          />
        ),
      )}
      <View style={styles.addButtons}>
        <PillButton
          {...addProps}
          label="Add step"
          icon={PlusIcon}
          onPress={() =>
            dispatch({
              type: 'append',
              blockId,
              item: followsWork ? NEW_REST : NEW_WORK,
            })
          }
        />
        {blockIds.length < MAX_BLOCK_DEPTH && (
          <PillButton
            {...addProps}
            label="Add block"
            icon={RepeatIcon}
            onPress={() =>
              dispatch({ type: 'append', blockId, item: NEW_BLOCK })
            }
          />
        )}
      </View>
    </View>
  );
}
