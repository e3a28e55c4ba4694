import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import FormTextField from '../FormTextField';

const NumberField = (props) => <FormTextField inputMode="decimal" autoComplete="off" {...props} />;

const MeasurementFields = ({ control, unitSystem }) =>
  unitSystem === 'metric' ? (
    <>
      <NumberField control={control} name="weight" label="Weight" suffix="kg" />
      <NumberField control={control} name="height" label="Height" suffix="cm" />
    </>
  ) : (
    <>
      <View style={styles.row}>
        <NumberField
          control={control}
          name="weight"
          label="Pounds"
          suffix="lb"
          style={styles.field}
        />
        <NumberField
          control={control}
          name="ounces"
          label="Ounces"
          suffix="oz"
          style={styles.field}
        />
      </View>
      <NumberField control={control} name="height" label="Height" suffix="in" />
    </>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});

export default MeasurementFields;
