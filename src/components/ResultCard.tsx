import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSettings } from '../hooks/useSettings';
import { summarizeResult, type Result } from '../session/result';
import { getTitle } from '../text/phrases';
import { describeRun } from '../text/timeOfDay';
import { ModeCard } from './ModeCard';

export function ResultCard({ result }: { result: Result }): ReactNode {
  const navigation = useNavigation();
  const [{ clock24h }] = useSettings();
  const summary = summarizeResult(result);
  return (
    <ModeCard
      testID="result-row"
      mode={summary.mode}
      title={getTitle(summary.title, summary.mode)}
      subtitle={describeRun(summary, clock24h)}
      onPress={() => navigation.navigate('Result', { id: result.id })}
    />
  );
}
