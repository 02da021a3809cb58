import { FlatList, type FlatListProps } from 'react-native';

/** Rows arrive a few at a time, so that a tap never waits for more than a few. */
export const listDefaults = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
  windowSize: 11,
  contentContainerStyle: {
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingBottom: 8,
  },
} as const;

/** Rows are never recycled, so the keyboard and screen readers meet them in the order shown. */
export function List<Item extends { id: string }>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...listDefaults}
      {...props}
      contentContainerStyle={[listDefaults.contentContainerStyle, props.contentContainerStyle]}
    />
  );
}
