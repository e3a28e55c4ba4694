import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { MAX_ANSWER_LENGTH } from '../../schemas/recordAnswerSchema';
import { formatAge } from '../../utils/ages';
import { formatCount } from '../../utils/counts';
import { countCodePoints } from '../../utils/validation';
import DateField from '../DateField';
import TextField from '../TextField';
import AnswerPhotoField from './AnswerPhotoField';

const LOW_REMAINING_LENGTH = 200;

const getTextHint = (text) => {
  const remainingLength = MAX_ANSWER_LENGTH - countCodePoints(text.trim());
  if (remainingLength < 0) {
    return `${formatCount(-remainingLength, 'character')} too many`;
  }
  return remainingLength <= LOW_REMAINING_LENGTH
    ? `${formatCount(remainingLength, 'character')} left`
    : 'Only parents can see the record book.';
};

/** The text, date and photo of `editor`, the result of `useAnswerDraft`. */
const AnswerFields = ({ child, editor }) => {
  const today = useToday();
  const { draft, photo, updateDraft, setPhoto, removePhoto } = editor;

  return (
    <>
      <TextField
        multiline
        label="Your answer"
        placeholder={`Tell it the way you’d tell ${child.name} one day…`}
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        hint={getTextHint(draft.text)}
        inputStyle={styles.input}
      />
      <DateField
        label="Date"
        placeholder="When was this?"
        value={draft.answeredOn}
        maximumDate={today}
        hint={draft.answeredOn && formatAge(child, draft.answeredOn)}
        onChange={(answeredOn) => updateDraft({ answeredOn })}
        onClear={() => updateDraft({ answeredOn: null })}
      />
      <AnswerPhotoField photo={photo} onPick={setPhoto} onRemove={removePhoto} />
    </>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 136 },
});

export default AnswerFields;
