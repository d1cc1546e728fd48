import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ModeCard } from '../../../components/ModeCard';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { MODE_LABELS } from '../../../constants/labels';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { useRecoveryRecords } from '../../../hooks/useRecoveryRecords';
import type { RecoveryRecord } from '../../../types/records';
import {
  describeSetup,
  formatCount,
  joinDetails,
} from '../../../text/descriptions';
import { useStyles } from './RecoveryList.styles';

function describeRecovery({
  run: { state },
  isShared,
}: RecoveryRecord): string {
  return joinDetails([
    state.title && MODE_LABELS[state.mode],
    state.laps.length > 0 && formatCount(state.laps.length, 'lap'),
    isShared ? `Code ${state.code}` : 'Not shared',
  ]);
}

export function RecoveryList(): ReactNode {
  const styles = useStyles();
  const openSession = useOpenSession();
  const [records, discardRecord] = useRecoveryRecords();
  const [discardedId, setDiscardedId] = useState<string | null>(null);

  if (records.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Typography variant="heading" role="heading" aria-level={2}>
        Still open
      </Typography>
      {records.map(record => {
        const {
          id,
          run: { state },
        } = record;
        return (
          <ModeCard
            key={id}
            mode={state.mode}
            title={state.title ?? describeSetup(state)}
            subtitle={describeRecovery(record)}
            onPress={() => openSession(id)}
          >
            <PillButton
              label="Discard"
              variant="outline"
              onPress={() => setDiscardedId(id)}
            />
            <PillButton label="Resume" onPress={() => openSession(id)} />
          </ModeCard>
        );
      })}
      {discardedId !== null && (
        <ConfirmDialog
          title="Discard this session?"
          message="Its time and laps are erased."
          actionLabel="Discard"
          onConfirm={() => discardRecord(discardedId)}
          onClose={() => setDiscardedId(null)}
        />
      )}
    </View>
  );
}
