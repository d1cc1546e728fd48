import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { ResultCard } from '../../components/ResultCard';
import { useRecentResults } from '../../hooks/useResults';
import { useStyles } from './ResultsScreen.styles';

const PAGE_SIZE = 25;

export function ResultsScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const page = useRecentResults(maxCount);
  return (
    <Page title="Results" onBack={navigation.goBack} isScrollable={false}>
      {page && (
        <FlashList
          data={page.results}
          keyExtractor={result => result.id}
          onEndReached={() =>
            setMaxCount(Math.min(maxCount, page.totalCount) + PAGE_SIZE)
          }
          ListEmptyComponent={
            <EmptyState
              icon={FlagIcon}
              title="No results yet"
              message="A stopwatch or lap timer run is kept here when you reset or leave it."
            />
          }
          renderItem={({ item }) => (
            <View style={styles.row}>
              <ResultCard result={item} />
            </View>
          )}
        />
      )}
    </Page>
  );
}
