import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../constants/theme';
import Card from './Card';

/** A card of rows, with a divider between its children. */
const ListCard = ({ children, style, ...cardProps }) => (
  <Card style={[styles.card, style]} {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider bold />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});

export default ListCard;
