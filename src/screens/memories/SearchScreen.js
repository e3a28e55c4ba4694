import { useState } from 'react';
import { z } from 'zod';

import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Screen from '../../components/Screen';
import AlbumFilter from '../../components/search/AlbumFilter';
import ChildFilter from '../../components/search/ChildFilter';
import SectionTitle from '../../components/SectionTitle';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useAlbumsOfChildren } from '../../hooks/useAlbums';
import { useCachedChildren, useSelectedChild } from '../../hooks/useChildren';
import { useToday } from '../../hooks/useToday';
import { searchSchema } from '../../schemas/searchSchema';
import { getSearchedChildren } from '../../utils/searchFilters';

const DATE_MODES = [
  { value: 'any', label: 'Any time' },
  { value: 'day', label: 'One day' },
  { value: 'range', label: 'Date range' },
];

const SearchScreen = ({ navigation }) => {
  const today = useToday();
  const children = useCachedChildren();
  const selectedChild = useSelectedChild();
  const [values, setValues] = useState({
    text: '',
    childIds: [selectedChild.id],
    albumId: null,
    dateMode: 'any',
    date: today,
    startDate: null,
    endDate: null,
  });
  const searchedChildren = getSearchedChildren(children, values.childIds);
  const albums = useAlbumsOfChildren(searchedChildren.map((child) => child.id));
  const albumId = albums.some(({ id }) => id === values.albumId) ? values.albumId : null;
  const { data: filters, error } = searchSchema.safeParse({ ...values, albumId, today });
  const fieldErrors = error ? z.flattenError(error).fieldErrors : {};

  const changeValues = (changes) => setValues((current) => ({ ...current, ...changes }));

  const getDateFieldProps = (name) => ({
    value: values[name],
    error: fieldErrors[name]?.[0],
    maximumDate: today,
    onChange: (date) => changeValues({ [name]: date }),
  });

  const handleSearch = () => {
    if (filters) {
      navigation.navigate('SearchResults', { filters });
    }
  };

  return (
    <Screen
      title="Search"
      offlineMessage={OFFLINE_MESSAGES.searching}
      footer={<Button icon="magnify" label="Search" disabled={!filters} onPress={handleSearch} />}
    >
      <TextField
        label="Words from the story"
        hideLabel
        pill
        icon="magnify"
        autoCapitalize="none"
        returnKeyType="search"
        value={values.text}
        error={fieldErrors.text?.[0]}
        onChangeText={(text) => changeValues({ text })}
        onSubmitEditing={handleSearch}
      />

      {children.length > 1 && (
        <>
          <SectionTitle>Who</SectionTitle>
          <ChildFilter
            options={children}
            childIds={values.childIds}
            onChange={(childIds) => changeValues({ childIds })}
          />
        </>
      )}

      <SectionTitle>When</SectionTitle>
      <SegmentedControl
        label="When"
        options={DATE_MODES}
        value={values.dateMode}
        onChange={(dateMode) => changeValues({ dateMode })}
      />
      {values.dateMode === 'day' && <DateField label="Date" {...getDateFieldProps('date')} />}
      {values.dateMode === 'range' && (
        <>
          <DateField
            label="Start date"
            placeholder="From the beginning"
            onClear={() => changeValues({ startDate: null })}
            {...getDateFieldProps('startDate')}
          />
          <DateField
            label="End date"
            placeholder="Until today"
            onClear={() => changeValues({ endDate: null })}
            {...getDateFieldProps('endDate')}
          />
        </>
      )}

      <AlbumFilter
        searchedChildren={searchedChildren}
        albums={albums}
        albumId={albumId}
        onChange={(id) => changeValues({ albumId: id })}
      />
    </Screen>
  );
};

export default SearchScreen;
