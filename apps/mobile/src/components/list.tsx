import { LegendList, type LegendListProps } from '@legendapp/list/react-native';

/** A browser takes this as plain CSS, so it uses none of React Native's shorthands. */
const column = {
  width: '100%',
  maxWidth: 720,
  marginLeft: 'auto',
  marginRight: 'auto',
  paddingLeft: 16,
  paddingRight: 16,
  paddingBottom: 8,
  boxSizing: 'border-box',
} as const;

const idOf = ({ id }: { id: string }) => id;

/** Draws only the rows near the screen. They are drawn again when `renderItem` changes. */
export function List<Item extends { id: string }>(props: LegendListProps<Item>) {
  return (
    <LegendList
      style={{ flex: 1 }}
      contentContainerStyle={column}
      keyExtractor={idOf}
      extraData={props.renderItem}
      estimatedItemSize={100}
      recycleItems
      showImmediately
      {...props}
    />
  );
}
