import { useNavigation } from '@react-navigation/native';

import { useToday } from '../../hooks/useToday';
import { isBornBy } from '../../utils/ages';
import Button from '../Button';
import EmptyState from '../EmptyState';

const TimelineEmptyState = ({ child, onAddPress }) => {
  const navigation = useNavigation();
  const isBorn = isBornBy(child, useToday());

  if (!child.can_add) {
    return (
      <EmptyState
        illustration="memories"
        title="No memories yet"
        message={`When ${child.name}’s parents share a moment with you, it will appear here.`}
      />
    );
  }
  return (
    <EmptyState
      illustration="memories"
      title={'No memories yet.\nAdd the first one.'}
      message={
        isBorn
          ? 'A favourite photo, a little video or a few words are a lovely place to start.'
          : 'A scan, a bump photo or a few words are a lovely place to start.'
      }
      actionLabel="Add a memory"
      onAction={onAddPress}
    >
      {isBorn && (
        <Button
          variant="text"
          label="Bring in your camera roll"
          onPress={() => navigation.navigate('ImportByDay', { childId: child.id })}
        />
      )}
    </EmptyState>
  );
};

export default TimelineEmptyState;
