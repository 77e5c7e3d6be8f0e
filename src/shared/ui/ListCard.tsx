import { Children } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function ListCard({ children, style, ...viewProps }: ViewProps) {
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
