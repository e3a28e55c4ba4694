import { useState } from 'react';

import DeletionWarning from '../../components/children/DeletionWarning';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useChild, useDeleteChildMutation } from '../../hooks/useChildren';
import { useMembershipsQuery } from '../../hooks/useMemberships';
import { showToast } from '../../stores/toastStore';
import { isSameName } from '../../utils/isSameName';

const DeleteChildScreen = ({ navigation, route }) => {
  const child = useChild(route.params.childId);
  const membershipsQuery = useMembershipsQuery(child.id);
  const deleteMutation = useDeleteChildMutation(child.id);
  const [typedName, setTypedName] = useState('');

  const handleDeleted = () => {
    if (navigation.getState().routes.some(({ name }) => name === 'DeleteAccount')) {
      navigation.popTo('DeleteAccount');
    } else {
      navigation.popTo('Main', { screen: 'Home' });
    }
    showToast(`${child.name}’s album was deleted`);
  };

  return (
    <Screen
      title="Delete everything"
      footer={
        membershipsQuery.data && (
          <SubmitButton
            variant="danger"
            label="Delete for good"
            disabled={!isSameName(typedName, child.name)}
            mutation={deleteMutation}
            onPress={() => deleteMutation.mutate(child.name, { onSuccess: handleDeleted })}
          />
        )
      }
    >
      <QueryBoundary query={membershipsQuery}>
        {(memberships) => (
          <>
            <DeletionWarning child={child} memberships={memberships} />
            <ListCard>
              <ListRow
                icon="tray-arrow-down"
                title="Export a copy first"
                subtitle="Keep it all in one file"
                onPress={() => navigation.navigate('ExportChild', { childId: child.id })}
              />
            </ListCard>
            <TextField
              label={`Type “${child.name}” to confirm`}
              value={typedName}
              onChangeText={setTypedName}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default DeleteChildScreen;
