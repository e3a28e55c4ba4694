import { formatMediaCounts, formatMemoryCount } from '../../utils/counts';
import { formatByteCount } from '../../utils/formatByteCount';
import ListCard from '../ListCard';
import ListRow from '../ListRow';

/** What an export holds, from its `summary`. */
const ExportContents = ({ summary }) => (
  <ListCard>
    <ListRow
      icon="image-multiple-outline"
      tone="accent"
      title={
        formatMediaCounts(summary.photo_count, summary.video_count) || 'No photos or videos yet'
      }
      subtitle={
        summary.media_bytes > 0 &&
        `${formatByteCount(summary.media_bytes)}, sorted by year and month`
      }
    />
    <ListRow
      icon="format-quote-open"
      tone="note"
      title={formatMemoryCount(summary.memory_count)}
      subtitle="With stories, comments and albums"
    />
    <ListRow
      icon="book-open-page-variant-outline"
      tone="success"
      title="The baby book"
      subtitle="Record book, growth and vaccinations"
    />
  </ListCard>
);

export default ExportContents;
