import ListCard from '../ListCard';
import AlbumRow from './AlbumRow';
import VisibilityRow from './VisibilityRow';

/** The album of each chosen child and the audience of a `useNewMemoryForm` form, after `children`. */
const DestinationCard = ({ form, children }) => {
  const { draft, chosenChildren, updateDraft } = form;

  return (
    <ListCard>
      {children}
      {chosenChildren.map((child) => (
        <AlbumRow
          key={child.id}
          child={child}
          label={chosenChildren.length > 1 ? `Album for ${child.name}` : undefined}
          value={draft.albumIdByChildId[child.id] ?? null}
          onChange={(albumId) =>
            updateDraft({ albumIdByChildId: { ...draft.albumIdByChildId, [child.id]: albumId } })
          }
        />
      ))}
      <VisibilityRow
        albumChildren={chosenChildren}
        value={form.visibility}
        onChange={(visibility) => updateDraft({ visibility })}
      />
    </ListCard>
  );
};

export default DestinationCard;
