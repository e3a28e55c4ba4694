import { useNavigation } from '@react-navigation/native';

import { selectChild } from '../stores/selectedChildStore';

/** Returns a function that selects a child and shows Home, from a tab or from the stack. */
export const useOpenTimeline = () => {
  const navigation = useNavigation();

  return (childId) => {
    selectChild(childId);
    navigation.navigate('Main', { screen: 'Home' }, { pop: true });
  };
};
