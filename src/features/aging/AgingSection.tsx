import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AgingHeader} from './AgingHeader';
import {EntryRow} from './EntryRow';
import {useEntries, useLatestQuery} from './agingViews';
import {useAppNavigation} from '../../app/routes';
import {Button} from '../../components/Button';
import {NO_ANCHOR} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {Footer} from '../../components/Screen';
import type {Batch} from '../../data/batches/batchTables';
import type {AgingEntry} from '../../data/entries/entryTables';

export function AgingSection({batch}: {batch: Batch}): ReactElement {
  const batchId = batch.id;
  const navigation = useAppNavigation();
  const entries = useEntries({batchId});
  const firstWeighing = useLatestQuery(batchId).data?.weighings?.first;
  const hasEntries = !!entries.data?.length;
  const header = useMemo(
    () => <AgingHeader batch={batch} hasEntries={hasEntries} />,
    [batch, hasEntries],
  );
  const renderItem = useCallback(
    ({item}: ListRenderItemInfo<AgingEntry>) => (
      <EntryRow batch={batch} entry={item} firstWeighing={firstWeighing} />
    ),
    [batch, firstWeighing],
  );
  return (
    <>
      <View style={styles.list}>
        <Loaded query={entries}>
          {data => (
            // Rows are keyed by place, or a browser would read a new entry out after the old ones.
            <FlashList
              data={data}
              renderItem={renderItem}
              ListHeaderComponent={header}
              onEndReached={entries.loadMore}
              onEndReachedThreshold={1}
              maintainVisibleContentPosition={NO_ANCHOR}
            />
          )}
        </Loaded>
      </View>
      <Footer>
        <Button
          mode="contained"
          icon="plus"
          onPress={() => navigation.navigate('EntryForm', {batchId})}>
          Add entry
        </Button>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({list: {flex: 1}});
