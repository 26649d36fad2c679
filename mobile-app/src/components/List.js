import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { FLOATING_CLEARANCE } from './FloatingButton';
import ListCell from './ListCell';
import Stack from './Stack';

const Gap = () => <View style={styles.gap} />;
const idOf = ({ id }) => id;
// A browser's default is twice a phone's, and drawing those rows blocks a cheap one just as the screen opens.
const DRAW_DISTANCE = 250;
const UNANCHORED = { disabled: true };

export const ListHeader = ({ children }) => <Stack style={styles.header}>{children}</Stack>;

/** A long list that fills a screen, with `header` scrolling above it. `joined` rows (CardSlices) have no gaps. */
export default function List({ header, empty, joined, ...props }) {
  return (
    <FlashList
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
      ListEmptyComponent={empty}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
  header: { paddingTop: 2, paddingBottom: space.md },
  gap: { height: space.md },
});
