import { StyleSheet } from 'react-native';

import { TEXT_VARIANTS } from '../../constants/theme';
import TextField from '../TextField';

const StoryField = ({ type, ...fieldProps }) => (
  <TextField
    label="Story"
    hideLabel
    multiline
    placeholder={
      type === 'note'
        ? 'Something they said, or a moment you don’t want to forget…'
        : 'What’s the story?'
    }
    inputStyle={type === 'note' && styles.note}
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  note: { ...TEXT_VARIANTS.keepsake, minHeight: 220 },
});

export default StoryField;
