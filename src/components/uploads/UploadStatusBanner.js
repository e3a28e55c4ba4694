import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import UploadSummaryCard from './UploadSummaryCard';

const UploadStatusBanner = () => {
  const navigation = useNavigation();
  return <UploadSummaryCard onPress={() => navigation.navigate('Uploads')} style={styles.banner} />;
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});

export default UploadStatusBanner;
