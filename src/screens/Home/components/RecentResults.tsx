import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PillButton } from '../../../components/PillButton';
import { ResultCard } from '../../../components/ResultCard';
import { useRecentResults } from '../../../hooks/useResults';
import { HomeSection } from './HomeSection';

const RECENT_RESULT_COUNT = 3;

export function RecentResults(): ReactNode {
  const navigation = useNavigation();
  const { results = [], totalCount = 0 } =
    useRecentResults(RECENT_RESULT_COUNT) ?? {};
  return (
    totalCount > 0 && (
      <HomeSection title="Results">
        {results.map(result => (
          <ResultCard key={result.id} result={result} />
        ))}
        {totalCount > RECENT_RESULT_COUNT && (
          <PillButton
            label={`All results (${totalCount})`}
            variant="outline"
            onPress={() => navigation.navigate('Results')}
          />
        )}
      </HomeSection>
    )
  );
}
