import { getSectionStyle } from '../../constants/recordSections';
import { findFirstPhoto, formatProgress, getProgress } from '../../utils/recordBook';
import Badge from '../Badge';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import PhotoTile from './PhotoTile';

const SectionRow = ({ name, entries, hasDraft, onPress }) => {
  const photo = findFirstPhoto(entries);
  const completionIcon = getProgress(entries) === 1 && <Icon name="check-circle" color="success" />;

  return (
    <ListRow
      title={name}
      subtitle={formatProgress(entries)}
      label={`${name}, ${formatProgress(entries)}${hasDraft ? ', has a draft' : ''}`}
      left={photo ? <PhotoTile photo={photo} /> : <IconTile {...getSectionStyle(name)} />}
      right={hasDraft ? <Badge label="Draft" tone="warning" /> : completionIcon}
      onPress={onPress}
    />
  );
};

export default SectionRow;
