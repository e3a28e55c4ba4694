import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import StepHeading from '../StepHeading';
import ChildDateFields from './ChildDateFields';
import ChildNameField from './ChildNameField';
import ChildPhotoButton from './ChildPhotoButton';
import ChildSexField from './ChildSexField';
import TwinDatesButton from './TwinDatesButton';

const NameStep = ({ control, onSubmit }) => (
  <>
    <StepHeading
      illustration="memories"
      title="Who is this album for?"
      message="A bump’s nickname is fine. You can change it whenever you like."
    />
    <ChildNameField control={control} returnKeyType="next" onSubmitEditing={onSubmit} />
  </>
);

const DatesStep = ({ control, name, setValue }) => (
  <>
    <StepHeading illustration="calendar" title={`Has ${name} arrived?`} />
    <TwinDatesButton setValue={setValue} />
    <ChildDateFields control={control} />
  </>
);

const SexStep = ({ control }) => (
  <>
    <StepHeading
      illustration="following"
      title="A girl or a boy?"
      message="This picks the right growth chart."
    />
    <ChildSexField control={control} />
  </>
);

const PhotoStep = ({ name, photoUri, onPhotoChange }) => (
  <View style={styles.centered}>
    <ChildPhotoButton
      child={{ name, photo: null }}
      localUri={photoUri}
      size={176}
      onPick={onPhotoChange}
      onRemove={() => onPhotoChange(null)}
    />
    <StepHeading title={`A picture of ${name}`} message="A photo or a scan, now or later." />
  </View>
);

const styles = StyleSheet.create({
  centered: { flexGrow: 0.7, justifyContent: 'center', gap: SPACING.xl },
});

/** The steps of Add Child, each with the form fields that must be valid before the next. */
export const ADD_CHILD_STEPS = [
  { Content: NameStep, fieldNames: ['name'] },
  { Content: DatesStep, fieldNames: ['birthDate', 'dueDate'] },
  { Content: SexStep, fieldNames: ['sex'] },
  { Content: PhotoStep, fieldNames: [] },
];
