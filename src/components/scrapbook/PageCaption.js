import { StyleSheet } from 'react-native';

import AppText from '../AppText';

const PageCaption = ({ color = 'accent', children }) => (
  <AppText variant="captionStrong" color={color} align="center" style={styles.caption}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  caption: { letterSpacing: 2, textTransform: 'uppercase' },
});

export default PageCaption;
